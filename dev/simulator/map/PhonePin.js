import { useColors } from '@picket/frontend/src/theme.js';
import Glyph from '../../browser/Glyph.js';
import { LeafletShape } from '../../standIns/map/layers.js';
import { RADIO_RANGE_M } from '../../standIns/radio.js';
import { usePhoneState, useSimulation } from '../SimulationContext.js';
import Pin from './Pin.js';
import styles from './pins.module.css';

/** The phone inside the reach of its radio and, with GPS noise on, where it believes that it is. */
export default function PhonePin({ map }) {
  const { phone } = useSimulation();
  const { fill } = useColors();
  const position = usePhoneState((state) => state.position);
  const strayFix = usePhoneState((state) => state.gpsNoise && state.noisyFix);
  const reach = {
    kind: 'circle',
    center: position,
    radiusM: RADIO_RANGE_M,
    stroke: `${fill}88`,
    strokeWidth: 1,
    fill: `${fill}22`,
  };

  return (
    <>
      <LeafletShape map={map} shape={reach} />
      {strayFix && (
        <Pin map={map} position={strayFix} level={4}>
          <div className={styles.fix}>
            <Glyph name="locate" size={18} />
          </div>
        </Pin>
      )}
      <Pin map={map} position={position} level={2} onDrag={phone.moveTo} onDrop={phone.moveTo}>
        <div className={styles.phone} role="img" aria-label="The phone">
          <Glyph name="phone-portrait" size={16} />
        </div>
      </Pin>
    </>
  );
}
