import { STATUS_LOOKS } from '@picket/frontend/src/constants/statuses.js';
import { useColors } from '@picket/frontend/src/theme.js';
import { useState } from 'react';
import Glyph from '../../browser/Glyph.js';
import { chosenBeacon } from '../../simulation/carrying.js';
import { LeafletShape } from '../../standIns/map/layers.js';
import { useSimulationState } from '../SimulationContext.js';
import BeaconPin from './BeaconPin.js';
import PhonePin from './PhonePin.js';
import SiteOutline from './SiteOutline.js';
import { useWorldMap } from './useWorldMap.js';
import pins from './pins.module.css';
import styles from './worldMap.module.css';

const LEGEND = [...Object.values(STATUS_LOOKS), { label: 'Spare', tone: 'spare' }];

function Layers({ map, takesPhone }) {
  const { fill } = useColors();
  const state = useSimulationState();
  const { world, trip } = state;
  const chosenKey = chosenBeacon(state)?.key;
  return (
    <>
      {world.sites.map((site) => (
        <SiteOutline key={site.id} map={map} site={site} />
      ))}
      {trip?.route && (
        <LeafletShape
          map={map}
          shape={{ kind: 'line', points: trip.route, stroke: `${fill}99`, strokeWidth: 4 }}
        />
      )}
      {world.beacons
        .filter(({ position }) => position)
        .map((beacon) => (
          <BeaconPin
            key={beacon.key}
            map={map}
            beacon={beacon}
            chosen={beacon.key === chosenKey}
            takesPhone={takesPhone}
          />
        ))}
      <PhonePin map={map} />
    </>
  );
}

export default function WorldMap() {
  const { map, attach, fit } = useWorldMap();
  const failure = useSimulationState((state) => state.failure);
  const [takesPhone, setTakesPhone] = useState(true);
  const controls = [
    { label: 'Zoom in', icon: 'add', run: () => map.zoomIn() },
    { label: 'Zoom out', icon: 'remove', run: () => map.zoomOut() },
    { label: 'Show every site', icon: 'scan', run: fit },
  ];

  return (
    <section className={styles.world} aria-label="The world">
      <div ref={attach} className={styles.surface} />
      {map && <Layers map={map} takesPhone={takesPhone} />}
      <div className={styles.controls}>
        {controls.map(({ label, icon, run }) => (
          <button key={label} aria-label={label} title={label} onClick={run}>
            <Glyph name={icon} />
          </button>
        ))}
      </div>
      <footer>
        <ul>
          {LEGEND.map(({ label, tone }) => (
            <li key={label}>
              <span className={pins.swatch} data-tone={tone} />
              {label}
            </li>
          ))}
        </ul>
        <p>
          Drag the phone or a beacon
          <label>
            <input
              type="checkbox"
              checked={takesPhone}
              onChange={({ target }) => setTakesPhone(target.checked)}
            />
            Phone goes along
          </label>
        </p>
      </footer>
      {failure && (
        <p className={styles.failure} role="alert" title={failure.message}>
          The backend does not answer. Is <code>npm run dev</code> still running?
        </p>
      )}
    </section>
  );
}
