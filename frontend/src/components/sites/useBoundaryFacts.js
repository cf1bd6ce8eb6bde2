import { boundariesOverlap, boundaryProblem, siteContains } from '@picket/core';
import { useDeferredValue, useMemo } from 'react';

/** What is wrong with a boundary, how many of the `pins` it holds, and which other sites it overlaps. */
export function useBoundaryFacts(boundary, { pins, otherSites }) {
  const problem = useMemo(() => boundaryProblem(boundary), [boundary]);
  // Testing every asset may trail a drag, so that the handle never does.
  const sound = useDeferredValue(problem ? null : boundary);
  const assetsInside = useMemo(
    () => sound && pins.reduce((count, { point }) => count + Number(siteContains(sound, point)), 0),
    [sound, pins],
  );
  const overlapped = useMemo(
    () => (sound ? otherSites.filter((site) => boundariesOverlap(sound, site)) : []),
    [sound, otherSites],
  );
  return { problem, assetsInside, overlapped };
}
