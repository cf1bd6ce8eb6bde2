import { useEffect } from 'react';
import { useMapView } from '../../hooks/map/useMapView';
import { space } from '../../theme';
import MapCanvas from './MapCanvas';

const PADDING = { top: space.xl, right: space.xl, bottom: space.xl, left: space.xl };

/** A map to look at, which keeps `points` (memoized by the caller) in its frame. */
export default function StillMap({ points, maxZoom, ...canvas }) {
  const map = useMapView();
  const { show } = map;
  useEffect(() => void show(points, { padding: PADDING, maxZoom }), [show, points, maxZoom]);
  return (
    <MapCanvas map={map} interactive={false} opening={{ points, padding: PADDING, maxZoom }} {...canvas} />
  );
}
