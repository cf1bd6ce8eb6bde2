import { extentOf, isInView, isUndrawn, ZOOM } from '@picket/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { space, TOUCH_TARGET } from '../../theme';

// From further out than this, a yard is a few points across.
const DISTRICT_ZOOM = 12;

/** Where the drawing map looks: at the boundary, or for a new one where the user stands. */
export function useDrawingCamera({ map, boundary, otherSites, fix, top }) {
  const padding = {
    top: top + space.xl,
    right: TOUCH_TARGET + 2 * space.xl,
    bottom: space.xxl,
    left: space.xxl,
  };
  const everything = () => (isUndrawn(boundary) ? otherSites.flatMap(extentOf) : extentOf(boundary));
  const [opening] = useState(() => ({ points: everything(), padding }));
  const jumpTo = (points) => map.show(points, points.length > 1 ? { padding } : { maxZoom: ZOOM.street });

  // A late first fix must not pull the map from under someone who has started to work.
  const isInUse = useRef(false);
  const noteTouch = () => void (isInUse.current = true);
  const followFirstFix = useEffectEvent(() => {
    if (!isInUse.current && isUndrawn(boundary)) jumpTo([fix]);
    noteTouch();
  });
  const hasFix = fix !== null;
  useEffect(() => {
    if (hasFix) followFirstFix();
  }, [hasFix]);

  function reveal(points) {
    const { view } = map;
    if (points.length > 1 || !view || view.zoom < DISTRICT_ZOOM) jumpTo(points);
    else if (!isInView(view, points[0], padding)) map.show(points, { maxZoom: view.zoom });
  }

  return { opening, jumpTo, reveal, fit: () => jumpTo(everything()), noteTouch };
}
