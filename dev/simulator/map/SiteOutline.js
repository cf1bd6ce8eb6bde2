import { extentOf } from '@picket/core';
import { useColors } from '@picket/frontend/src/theme.js';
import { LeafletShape } from '../../standIns/map/layers.js';
import Pin from './Pin.js';
import styles from './pins.module.css';

export default function SiteOutline({ map, site }) {
  const { ink } = useColors().tones.good;
  const [southWest, northEast] = extentOf(site);
  const shape = {
    ...site,
    kind: site.shape,
    points: site.vertices,
    stroke: ink,
    strokeWidth: 2,
    fill: `${ink}17`,
  };
  return (
    <>
      <LeafletShape map={map} shape={shape} />
      <Pin map={map} position={{ lat: northEast.lat, lng: (southWest.lng + northEast.lng) / 2 }}>
        <div className={styles.siteName}>{site.name}</div>
      </Pin>
    </>
  );
}
