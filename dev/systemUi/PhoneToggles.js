import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import Toggles from './Toggles.js';

// `onAs` is the value that the phone's state holds while the switch is on.
const SWITCHES = {
  bluetooth: { label: 'Bluetooth', icon: 'bluetooth', onAs: true },
  airplane: { label: 'Airplane mode', icon: 'airplane', onAs: true },
  foreground: { label: 'App in background', icon: 'moon', onAs: false },
  gpsNoise: { label: 'GPS noise', icon: 'pulse', onAs: true },
  mapFails: { label: 'Map fails to load', icon: 'map', onAs: true },
};

export default function PhoneToggles({ phone, only = Object.keys(SWITCHES) }) {
  const values = useStore(
    phone,
    useShallow((state) => only.map((key) => state[key])),
  );
  const switches = only.map((key, i) => {
    const { onAs, ...look } = SWITCHES[key];
    return { ...look, on: values[i] === onAs, set: (on) => phone.setState({ [key]: on === onAs }) };
  });
  return <Toggles label="Switches" switches={switches} />;
}
