import {
  BOUNDARY_PROBLEMS,
  hasRoomForCorner,
  recordEdit,
  redoEdit,
  startDrawing,
  undoEdit,
  withCornerMoved,
  withHandleAt,
  withoutCorner,
  withoutDrawing,
  withOutline,
  withPointPlaced,
  withRadius,
  withShape,
} from '@picket/core';
import { useState } from 'react';
import { useAnnounce } from '../../context/FeedbackContext';
import { useAdapters } from '../../context/RuntimeContext';

/**
 * A boundary being drawn. `boundary` is as of the last finished edit, and `shown` also follows a drag, which
 * becomes one undo step when it ends. `chosen` is the index of the corner that was tapped, or null.
 */
export function useBoundaryDrawing(site) {
  const { haptics } = useAdapters();
  const announce = useAnnounce();
  const [drawing, setDrawing] = useState(() => startDrawing(site));
  const [dragged, setDragged] = useState(null);
  const [chosen, choose] = useState(null);
  const { boundary } = drawing;

  function step(change) {
    choose(null);
    setDrawing(change);
  }
  const edit = (change, ...values) =>
    step((current) => recordEdit(current, change(current.boundary, ...values)));

  function place(point) {
    if (boundary.shape === 'polygon' && !hasRoomForCorner(boundary))
      return announce(BOUNDARY_PROBLEMS.tooMany, 'bad');
    haptics.tap();
    edit(withPointPlaced, point);
  }

  function drop(handle, point) {
    haptics.tap();
    setDragged(null);
    edit(withHandleAt, handle, point);
  }

  function tapHandle(handle) {
    if (handle.kind === 'midpoint') drop(handle, handle.point);
    if (handle.kind === 'corner') choose(handle.index === chosen ? null : handle.index);
  }

  return {
    boundary,
    shown: dragged ?? boundary,
    chosen,
    choose,
    place,
    tapMap: (point) => (chosen === null ? place(point) : choose(null)),
    tapHandle,
    drag(handle, point) {
      choose(null);
      setDragged(withHandleAt(boundary, handle, point));
    },
    cancelDrag: () => setDragged(null),
    drop,
    moveChosen: (point) => edit(withCornerMoved, chosen, point),
    removeChosen: () => edit(withoutCorner, chosen),
    setOutline: (points) => edit(withOutline, points),
    setRadius: (radiusM) => edit(withRadius, radiusM),
    setShape: (shape) => edit(withShape, shape),
    clear: () => edit(withoutDrawing),
    canUndo: drawing.past.length > 0,
    undo: () => step(undoEdit),
    canRedo: drawing.future.length > 0,
    redo: () => step(redoEdit),
  };
}
