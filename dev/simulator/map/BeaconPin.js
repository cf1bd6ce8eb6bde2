import { STATUS_LOOKS } from '@picket/frontend/src/constants/statuses.js';
import { usePhoneState, useSimulation, useSimulationState } from '../SimulationContext.js';
import Pin from './Pin.js';
import styles from './pins.module.css';

export default function BeaconPin({ map, beacon, chosen, takesPhone }) {
  const { phone, choose, pickUp, setDown, placeBeacon, getState } = useSimulation();
  const { key, asset, major, minor } = beacon;
  const carried = useSimulationState((state) => state.carriedKey === key);
  const position = usePhoneState((state) => (carried ? state.position : beacon.position));
  const name = asset?.name ?? `Spare beacon ${major} / ${minor}`;
  const isInHand = () => getState().carriedKey === key;

  return (
    <Pin
      map={map}
      position={position}
      level={chosen ? 3 : 1}
      onLift={() => takesPhone && !getState().carriedKey && pickUp(beacon)}
      onDrag={(to) => isInHand() && phone.moveTo(to)}
      onDrop={(at) => (isInHand() ? setDown() : placeBeacon(key, at))}
    >
      <div
        className={styles.beacon}
        role="img"
        aria-label={name}
        data-tone={asset ? STATUS_LOOKS[asset.status].tone : 'spare'}
        data-chosen={chosen}
        onClick={() => asset && !chosen && !getState().carriedKey && choose(key)}
      >
        <span>{name}</span>
      </div>
    </Pin>
  );
}
