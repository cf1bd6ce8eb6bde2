import { beaconFields } from '@picket/core';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { createStandIns } from '../../dev/standIns';
import { createPhone } from '../../dev/standIns/phone';
import { RuntimeContext } from '../src/context/RuntimeContext';
import { useHapticPulse } from '../src/hooks/recovery/useHapticPulse';
import { useWarmth } from '../src/hooks/recovery/useWarmth';

const SOUGHT = { uuid: '00112233-4455-6677-8899-aabbccddeeff', major: 1, minor: 2 };

let phone, tap, reading;

/** Gives how often the hand was tapped meanwhile. */
async function hear(beacons, seconds) {
  tap.mockClear();
  phone.removeBeacons();
  phone.placeBeacons(beacons);
  for (let step = 0; step < seconds * 2; step += 1) await act(() => jest.advanceTimersByTimeAsync(500));
  return tap.mock.calls.length;
}

function useFinder() {
  const warmth = useWarmth(beaconFields(SOUGHT), true);
  useHapticPulse(warmth.warmth);
  return warmth;
}

beforeEach(() => {
  jest.useFakeTimers();
  phone = createPhone();
  tap = jest.fn();
  const runtime = {
    adapters: { ...createStandIns(phone), haptics: { tap } },
    scanner: { store: createStore(() => ({ hindrances: [], permissions: {}, beaconList: { uuids: [] } })) },
  };
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  reading = renderHook(useFinder, { wrapper }).result;
});

afterEach(() => jest.useRealTimers());

test('it follows only its own beacon, taps faster when near, and says when the signal is lost', async () => {
  expect(await hear([{ ...SOUGHT, minor: 3, rssi: -40 }], 3)).toBe(0);
  expect(reading.current).toEqual({ state: 'searching' });

  const tapsWhenFar = await hear([{ ...SOUGHT, rssi: -92 }], 6);
  expect(reading.current).toMatchObject({ range: 'far', direction: 'steady' });
  expect(tapsWhenFar).toBeGreaterThan(0);

  expect(await hear([{ ...SOUGHT, rssi: -48 }], 6)).toBeGreaterThan(3 * tapsWhenFar);
  expect(reading.current).toMatchObject({ range: 'here', direction: 'warmer' });

  await hear([{ ...SOUGHT, rssi: -78 }], 4);
  expect(reading.current).toMatchObject({ range: 'near', direction: 'colder' });

  await hear([], 6);
  expect(reading.current.state).toBe('heard');
  await hear([], 3);
  expect(reading.current).toEqual({ state: 'lost' });
  expect(await hear([], 3)).toBe(0);

  await hear([{ ...SOUGHT, rssi: -90 }], 1);
  expect(reading.current).toMatchObject({ state: 'heard', range: 'far', direction: 'steady' });
});

test('a signal that flutters by 8 dB reads as steady', async () => {
  await hear([{ ...SOUGHT, rssi: -76 }], 2);
  for (const rssi of [-72, -80, -72, -80, -72, -80]) {
    await hear([{ ...SOUGHT, rssi }], 1);
    expect(reading.current).toMatchObject({ range: 'near', direction: 'steady' });
  }
});
