import { SCAN_WINDOW_MS, SECOND_MS } from '@picket/core';
import { createReceiver } from './receiver';

// A scan with news ends early, once the other beacons have had time to be heard. A long drive stops being news.
const HURRY = { afterMs: 2 * SECOND_MS, scansInARow: 6 };
// A GPS that was asleep can take longer than a scan, and the next background run may be far off.
const FIX_WAIT_MS = 5 * SECOND_MS;

/**
 * Scans, one after another while the app is open and one at a time in the background. Each ends in
 * `onScan({ heard, sightings, faults })`. `beaconList()` gives the organization's beacons as they are now.
 */
export function createScanLoop(adapters, { beaconList, onScan, onFix }) {
  const { device, radio, location } = adapters;
  let scan = null;
  let stops = [];
  let faults = {};
  let continuous = false;
  let scansWithNews = 0;

  const onFault = (kind) => (error) => {
    faults[kind] = error;
  };
  const receiver = createReceiver(device, {
    isLinked: (beacon) => beaconList().has(beacon),
    askForFix: () => location.current().then(addFix, onFault('location')),
  });

  function addFix(fix) {
    receiver.addFix(fix);
    onFix(fix);
  }

  function onAdvertisement(advertisement) {
    if (!scan) return;
    receiver.hear(advertisement);
    if (!continuous || scan.hasNews || !receiver.hasNews()) return;
    scan.hasNews = true;
    if (scansWithNews < HURRY.scansInARow) scan.timers.push(setTimeout(endScan, HURRY.afterMs));
  }

  function startListening() {
    const { uuids } = beaconList();
    stops = [radio.listen({ uuids, onAdvertisement, onError: onFault('radio') })];
    // In the background, fixes come with each run.
    if (continuous) stops.push(location.watch(addFix, onFault('location')));
  }

  function startScan() {
    const next = { timers: [setTimeout(onTimeUp, SCAN_WINDOW_MS)], hasNews: false };
    next.stored = new Promise((resolve) => (next.resolve = resolve));
    scan = next;
    if (stops.length === 0) startListening();
  }

  function onTimeUp() {
    if (!continuous && receiver.lacksFix()) scan.timers.push(setTimeout(endScan, FIX_WAIT_MS));
    else endScan();
  }

  function endScan() {
    const { timers, hasNews, resolve } = scan;
    const result = { ...receiver.take(), faults };
    timers.forEach(clearTimeout);
    scansWithNews = hasNews ? scansWithNews + 1 : 0;
    scan = null;
    faults = {};
    // After a fault the radio and the GPS are started afresh.
    if (!continuous || Object.keys(result.faults).length > 0) stops.splice(0).forEach((stop) => stop());
    if (continuous) startScan();
    resolve(onScan(result));
  }

  /** Ends the scan under way, and resolves when what it heard is stored. */
  function stop() {
    continuous = false;
    const stored = scan?.stored;
    if (scan) endScan();
    return stored;
  }

  return {
    addFix,
    stop,

    scanContinuously() {
      stop();
      continuous = true;
      startScan();
    },

    /** Joins the scan under way or starts one, and resolves when what it heard is stored. */
    scanOnce() {
      if (!scan) startScan();
      return scan.stored;
    },
  };
}
