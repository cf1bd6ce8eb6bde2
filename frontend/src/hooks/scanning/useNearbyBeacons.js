import { beaconKey, blendSignal, decodeIBeacon, stopsScanning, unique } from '@picket/core';
import { useCallback, useEffect, useState } from 'react';
import { FAULT_WORDS } from '../../constants/faults';
import { useAdapters } from '../../context/RuntimeContext';
import { useHindrances, useScannerState } from './useScanning';

const PUBLISH_EVERY_MS = 400;

// What makers ship their beacons with. iOS finds a beacon only when told its UUID.
const FACTORY_UUIDS = [
  'b9407f30-f5f8-466e-aff9-25556b57fe6d',
  'e2c56db5-dffb-48d2-b060-d0f5a71096e0',
  'fda50693-a4e2-4fb1-afcf-c6eb07647825',
  'f7826da6-4fa2-4e98-8024-bc5b71e0893e',
  '2f234454-cf6d-4a0f-adf2-f4911ba9ffa6',
];

const RADIO_FAILED = { title: FAULT_WORDS.radio.summary, message: 'Turn it off and on, then try again.' };

/**
 * Every beacon heard while `active`, linked or not and strongest first, each with its `key`, smoothed `rssi`
 * and `heardAt`. `problem` says why the radio cannot listen. When `limitedToUuids`, it hears only the given
 * `uuids`, the organization's and the factory ones.
 */
export function useNearbyBeacons({ uuids = [], active = true } = {}) {
  const { radio } = useAdapters();
  const [heard] = useState(() => new Map());
  const [beacons, setBeacons] = useState([]);
  const [failure, setFailure] = useState(null);

  const ownUuids = useScannerState((state) => state.beaconList.uuids);
  const sought = radio.needsUuids ? unique([...uuids, ...ownUuids, ...FACTORY_UUIDS]).join() : '';
  // Someone who paused reporting can still look for a beacon.
  const hindrance = useHindrances().find(({ id, chosen }) => stopsScanning(id) && !chosen);
  const listening = active && !hindrance && !failure;

  useEffect(() => {
    if (!listening) return undefined;
    let timer = null;
    function publish() {
      timer = null;
      const rounded = [...heard.values()].map((beacon) => ({ ...beacon, rssi: Math.round(beacon.rssi) }));
      setBeacons(rounded.sort((a, b) => b.rssi - a.rssi));
    }
    function onAdvertisement({ manufacturerData, rssi }) {
      const beacon = decodeIBeacon(manufacturerData);
      if (!beacon) return;
      const key = beaconKey(beacon);
      heard.set(key, { ...beacon, key, ...blendSignal(heard.get(key), rssi, Date.now()) });
      timer ??= setTimeout(publish, PUBLISH_EVERY_MS);
    }
    const stop = radio.listen({
      uuids: sought ? sought.split(',') : [],
      onAdvertisement,
      onError: setFailure,
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [heard, listening, radio, sought]);

  const clear = useCallback(() => {
    heard.clear();
    setBeacons([]);
  }, [heard]);

  const failed = failure && { ...RADIO_FAILED, action: { label: 'Try again', run: () => setFailure(null) } };
  return { beacons, problem: hindrance ?? failed, limitedToUuids: radio.needsUuids, clear };
}
