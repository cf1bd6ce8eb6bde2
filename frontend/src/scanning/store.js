import { openBeaconList } from '@picket/core';
import { createStore } from 'zustand/vanilla';

/** What a member's scanning remembers between launches. In the background every run may be a launch. */
export const REMEMBERED = {
  enabled: true,
  pausedUntil: 0,
  lastScan: null,
  lastUploadAt: null,
  lastCheckIn: null,
  motion: null,
  backgroundPace: null,
};

/** The state that belongs to the signed-in member. */
export const OFF_DUTY = {
  ...REMEMBERED,
  deviceId: null,
  beaconList: { ...openBeaconList({}), catalogVersion: null },
  newestCatalogVersion: 0,
  queued: 0,
  faults: {},
};

export const createScannerStore = () =>
  createStore(() => ({
    ...OFF_DUTY,
    permissions: null,
    radio: null,
    hindrances: [],
    online: true,
    foreground: false,
    signIn: null,
    pushToken: undefined,
    revoked: false,
  }));

/** Makes `noteFault(kind, error)`, which shows a fault in the phone's health, or clears it given no error. */
export function faultRecorder(store) {
  return (kind, error) => {
    const { [kind]: before, ...others } = store.getState().faults;
    if (before || error) store.setState({ faults: error ? { ...others, [kind]: error } : others });
  };
}
