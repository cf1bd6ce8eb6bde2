import { clusterPins, handlesOf, metresPerPoint, perimeterM } from '@picket/core';
import { useMemo } from 'react';
import { areaShape, discShape, ownPositionShapes } from '../../components/map/shapes';
import { boundaryShapes } from '../../components/sites/boundaryShapes';
import { handleMarker } from '../../components/sites/handleMarkers';
import { palettes, TOUCH_TARGET } from '../../theme';
import { useMapTones } from '../map/useMapTones';

const SHORTEST_SPLIT_POINTS = 1.5 * TOUCH_TARGET;
// Below this average edge, numbered corners would hide the outline.
const CROWDED_EDGE_POINTS = 32;

/** The shapes, markers and handles of the drawing map. Assets are shapes here, so that taps pass through. */
export function useDrawingLayers({ drawing, view, satellite, fix, pins, otherSites }) {
  const tones = useMapTones(satellite);
  const { boundary, shown, chosen } = drawing;
  const speckInk = satellite ? palettes.dark.ink : tones.quiet.ink;
  const scale = view ? metresPerPoint(view) : 1;

  const surroundings = useMemo(
    () => otherSites.map((site) => areaShape(site.id, site, tones.quiet.ink, 'faint')),
    [otherSites, tones],
  );
  const assetDots = useMemo(
    () =>
      (view ? clusterPins(pins, view) : []).map(({ id, point, pins: held }) =>
        discShape(`assets ${id}`, point, (3 + Math.log(held.length)) * scale, speckInk, 'speck'),
      ),
    [pins, view, scale, speckInk],
  );
  const outline = useMemo(() => boundaryShapes(shown, tones), [shown, tones]);

  const knobs = useMemo(() => {
    const crowded =
      shown.vertices.length > 3 && perimeterM(shown) / shown.vertices.length < CROWDED_EDGE_POINTS * scale;
    return handlesOf(shown, SHORTEST_SPLIT_POINTS * scale).map((handle) =>
      handleMarker(handle, { radiusM: shown.radiusM, chosen, crowded }),
    );
  }, [shown, chosen, scale]);

  return {
    shapes: [...surroundings, ...assetDots, ...outline, ...ownPositionShapes(fix, view)],
    markers: knobs,
    handles: handlesOf(boundary, SHORTEST_SPLIT_POINTS * scale),
  };
}
