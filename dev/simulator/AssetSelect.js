import { groupBy, sortByName } from '@picket/core';
import Glyph from '../browser/Glyph.js';
import { sitesAt } from '../simulation/routes.js';
import { useSimulation, useSimulationState } from './SimulationContext.js';
import styles from './tripCard.module.css';

function placeOf(sites, position) {
  if (!position) return 'Not on the map yet';
  return sitesAt(sites, position)[0]?.name ?? 'Outside every site';
}

export default function AssetSelect({ chosenKey, disabled }) {
  const { choose } = useSimulation();
  const { sites, beacons } = useSimulationState((state) => state.world);
  const assets = beacons
    .filter(({ asset }) => asset)
    .map(({ key, position, asset }) => ({ ...asset, key, position }));
  const places = groupBy(sortByName(assets), ({ position }) => placeOf(sites, position));

  return (
    <div className={styles.select}>
      <select
        aria-label="Asset to carry"
        value={chosenKey}
        disabled={disabled}
        onChange={({ target }) => choose(target.value)}
      >
        {assets.length === 0 && <option>No asset has a beacon</option>}
        {[...places].map(([place, here]) => (
          <optgroup key={place} label={place}>
            {here.map(({ key, name }) => (
              <option key={key} value={key}>
                {name}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
      <Glyph name="chevron-down" size={16} />
    </div>
  );
}
