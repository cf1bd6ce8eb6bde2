import { cameraFitting } from '@picket/core';
import { useMemo, useState } from 'react';
import { useAdapters } from '../../context/RuntimeContext';

const WHOLE_WORLD = { center: { lat: 30, lng: -30 }, zoom: 2 };
const UNMEASURED = { view: null, goal: null, phase: 'loading', moving: false, attempt: 0 };

function createActions(setState) {
  const change = (fields) => setState((state) => ({ ...state, ...fields }));
  return {
    /** Moves the map to fit points, with the options of `cameraFitting`, as soon as it can move. */
    show: (points, options) => points.length > 0 && change({ goal: { points, ...options } }),
    retry: () => setState((state) => ({ ...state, phase: 'loading', attempt: state.attempt + 1 })),

    measured: (size, { points, ...options }) =>
      setState((state) => {
        const camera = state.view ?? (points.length > 0 ? cameraFitting(points, size, options) : WHOLE_WORLD);
        return { ...state, view: { ...camera, ...size } };
      }),
    loaded: () => change({ phase: 'ready', moving: false }),
    timedOut: () => change({ phase: 'failed' }),
    setOff: () => change({ goal: null }),
    startedMoving: () => change({ moving: true }),
    settled: (camera) =>
      setState((state) => ({ ...state, moving: false, view: { ...state.view, ...camera } })),
  };
}

/**
 * The state of one `MapCanvas`: its `view` (null until it is measured), its `phase` ('loading', 'ready' or
 * 'failed') and whether it is `moving`. Screens call `show` and `retry`; the other actions are the canvas's.
 */
export function useMapView() {
  const { available } = useAdapters().map;
  const [state, setState] = useState(available ? UNMEASURED : { ...UNMEASURED, phase: 'failed' });
  const actions = useMemo(() => createActions(setState), []);
  return { ...state, ...actions, available };
}
