import { countOf, stopsScanning } from '@picket/core';
import { clockTime } from '../../utils/times';
import { useFaults, useHindrances, useScannerState } from './useScanning';

function describeListening({ linked, heard }) {
  if (linked === 0) return 'No beacons are linked to assets yet.';
  if (heard === undefined) return 'Listening for company beacons.';
  return heard > 0 ? `${countOf(heard, 'company beacon')} in range.` : 'No company beacons in range.';
}

function headline([worst], [fault], state) {
  if (worst?.id === 'paused') {
    return { ...worst, tone: 'quiet', title: `Paused until ${clockTime(state.pausedUntil)}` };
  }
  if (worst?.chosen) return { ...worst, tone: 'quiet' };
  if (worst && stopsScanning(worst.id)) {
    const message = 'Assets near this phone go unseen.';
    return { icon: 'warning', tone: 'warn', title: 'Not scanning', message };
  }
  if (worst) {
    const message = 'Assets go unseen while the phone is in your pocket.';
    return { icon: 'warning', tone: 'warn', title: 'Scanning only while open', message };
  }
  if (fault) return { icon: 'warning', tone: 'warn', title: 'Needs attention', message: `${fault.summary}.` };
  if (!state.online) {
    const message = 'Sightings wait on this phone until it reconnects.';
    return { icon: 'cloud-offline', tone: 'brand', title: 'Offline, still scanning', message };
  }
  return { icon: 'radio', tone: 'good', title: 'Scanning', message: describeListening(state) };
}

/** This phone's state in a line (`icon`, `tone`, `title`, `message`), and the `problems` that someone can fix. */
export function usePhoneHealth() {
  const hindrances = useHindrances();
  const faults = useFaults();
  const state = useScannerState(({ beaconList, lastScan, online, pausedUntil }) => ({
    linked: beaconList.catalogVersion === null ? null : beaconList.size,
    heard: lastScan?.heard,
    online,
    pausedUntil,
  }));
  // Background location cannot be granted before location is.
  const lacksLocation = hindrances.some(({ id }) => id === 'location_denied');
  const mendable = hindrances.filter(
    ({ id, chosen }) => !chosen && !(lacksLocation && id === 'background_denied'),
  );
  return { ...headline(hindrances, faults, state), problems: [...mendable, ...faults] };
}
