import { boundariesOverlap, boundaryProblem, pinCounterFor } from '@picket/core';
import { useDeferredValue, useMemo } from 'react';

/** What is wrong with a drawing, how many of the `pins` it holds, and which other sites it overlaps. */
export function useBoundaryFacts(drawing, { pins, otherSites }) {
  const problem = useMemo(() => boundaryProblem(drawing.shown), [drawing.shown]);

  // Testing every asset and site waits until a drag has ended and been drawn, so that no handle lags.
  const boundary = useDeferredValue(drawing.boundary);
  const countInside = useMemo(() => (boundaryProblem(boundary) ? null : pinCounterFor(boundary)), [boundary]);
  const assetsInside = useMemo(() => countInside && countInside(pins), [countInside, pins]);
  const overlapped = useMemo(
    () => (countInside ? otherSites.filter((site) => boundariesOverlap(boundary, site)) : []),
    [countInside, boundary, otherSites],
  );
  return { problem, assetsInside: problem ? null : assetsInside, overlapped };
}
