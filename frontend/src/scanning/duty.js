import { followMotion, MINUTE_MS, openBeaconList, stopsScanning } from '@picket/core';
import { follow } from '../utils/follow';
import { readStored, userKey, writeStored } from '../utils/storedData';
import { keepBackgroundWork } from './backgroundWork';
import { createScanLoop } from './scanLoop';
import { OFF_DUTY, REMEMBERED } from './store';

const CHECK_IN_EVERY_MS = 5 * MINUTE_MS;

const rememberedIn = (state) =>
  Object.fromEntries(Object.keys(REMEMBERED).map((name) => [name, state[name]]));

const openList = ({ beacons, catalogVersion }) => ({ ...openBeaconList(beacons), catalogVersion });

const scansOnScreen = ({ foreground, hindrances }) => foreground && !hindrances.some(stopsScanning);

function isCheckInDue({ lastCheckIn, lastScan, beaconList, newestCatalogVersion, hindrances }) {
  if (!lastCheckIn || beaconList.catalogVersion === null) return true;
  return (
    newestCatalogVersion > beaconList.catalogVersion ||
    lastCheckIn.hindrance !== (hindrances[0] ?? null) ||
    lastScan?.at - lastCheckIn.scannedAt >= CHECK_IN_EVERY_MS ||
    Math.abs(Date.now() - lastCheckIn.at) >= CHECK_IN_EVERY_MS
  );
}

/** Scanning for one signed-in member, from their sign-in or the app's launch until `end`. */
export async function startDuty(runtime, enrolment, onSightings) {
  const { adapters, store, noteFault } = runtime;
  const { userId, deviceId } = enrolment.identity;
  let ended = false;

  // An answer that arrives after sign-out must leave nothing for the next user.
  const update = (change) => ended || store.setState(change);
  const storageFault = (error) => noteFault('storage', error);
  const recall = (name) => readStored(adapters.storage, userKey(userId, name)).catch(storageFault);
  const remember = (name, value) =>
    ended || writeStored(adapters.storage, userKey(userId, name), value).catch(storageFault);

  async function onScan({ heard, sightings, faults }) {
    update({ lastScan: { at: Date.now(), heard, placed: sightings.length } });
    const weakFix = heard > 0 && sightings.length === 0 && !faults.location;
    // A scan cut short by a switch or a permission fails for that reason, which is already shown.
    const found = ended || store.getState().hindrances.some(stopsScanning) ? {} : { ...faults, weakFix };
    for (const kind of ['radio', 'location', 'weakFix']) noteFault(kind, found[kind]);
    if (sightings.length === 0) return;
    noteFault('storage', null);
    await enrolment.queue.add(sightings).catch(storageFault);
    onSightings();
  }

  function onFix(fix) {
    if (fix.accuracyM !== null) update({ motion: followMotion(store.getState().motion, fix) });
  }

  function onAnswer({ catalogVersion = 0 }) {
    const newestCatalogVersion = Math.max(catalogVersion, store.getState().newestCatalogVersion);
    update({ lastUploadAt: Date.now(), newestCatalogVersion });
  }

  async function checkIn() {
    const state = store.getState();
    if (ended || !isCheckInDue(state)) return;
    const at = Date.now();
    const hindrance = state.hindrances[0] ?? null;
    const scannedAt = scansOnScreen(state) ? at : (state.lastScan?.at ?? 0);
    const answer = await enrolment.checkIn({
      hindrance,
      appVersion: adapters.device.appVersion,
      catalogVersion: state.beaconList.catalogVersion,
      scannedAgoMs: scannedAt ? Math.max(0, at - scannedAt) : null,
    });
    const lastCheckIn = { at, hindrance, scannedAt };
    update({ lastCheckIn, ...(answer.beacons && { beaconList: openList(answer) }) });
    if (answer.beacons) await remember('beacons', answer);
  }

  async function savePushToken() {
    const { pushToken } = store.getState();
    if (!ended && pushToken !== undefined) await enrolment.savePushToken(pushToken);
  }

  const [remembered, list] = await Promise.all([recall('scanning'), recall('beacons')]);
  update({ ...remembered, ...(list && { beaconList: openList(list) }), deviceId });
  await enrolment.queue.size().catch(storageFault);

  const loop = createScanLoop(adapters, { beaconList: () => store.getState().beaconList, onScan, onFix });
  const stopScanning = follow(
    store,
    (state) => [scansOnScreen(state), adapters.radio.needsUuids && state.beaconList.uuids.join()],
    ([scanning]) => (scanning ? loop.scanContinuously() : loop.stop()),
  );
  const stopRemembering = follow(store, rememberedIn, (state) => remember('scanning', state));
  const endBackgroundWork = keepBackgroundWork(runtime);

  return {
    /** What there may be to tell the server, most urgent first. */
    errands: [() => enrolment.upload(onAnswer), checkIn, savePushToken],

    async scanInBackground(fixes) {
      const { foreground, hindrances, permissions } = store.getState();
      // Until the permissions have been read, nothing has been judged, not even a pause.
      if (foreground || !permissions || hindrances.length > 0) return;
      fixes.forEach(loop.addFix);
      await loop.scanOnce();
    },

    async end() {
      stopScanning();
      stopRemembering();
      ended = true;
      await Promise.all([loop.stop(), endBackgroundWork().catch(console.error)]);
      store.setState(OFF_DUTY);
    },
  };
}
