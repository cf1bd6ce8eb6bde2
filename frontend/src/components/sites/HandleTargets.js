import { fromScreen, isInView, toScreen } from '@picket/core';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../theme';

const REACH = TOUCH_TARGET / 2;
const DRAG_FROM_POINTS = 5;

const LABELS = {
  corner: (index) => `Corner ${index + 1}`,
  midpoint: (index) => `Insert a corner after corner ${index + 1}`,
  center: () => 'Centre of the circle',
  edge: () => 'Edge of the circle',
};

/**
 * Unseen, thumb-sized targets over the handles. The map's own markers can be dragged only after a long
 * press, and jump when they start; these follow the finger at once.
 */
export default function HandleTargets({ handles, view, drawing }) {
  const touch = useRef(null);
  const targets = handles
    .filter(({ point }) => isInView(view, point))
    .map((handle) => ({ handle, ...toScreen(view, handle.point) }));

  // Targets may overlap, so the nearest handle wins and not the uppermost.
  function begin(touched, { pageX, pageY, locationX, locationY }) {
    const away = ({ x, y }) =>
      Math.hypot(touched.x - REACH + locationX - x, touched.y - REACH + locationY - y);
    const nearest = targets.reduce((best, target) => (away(target) < away(best) ? target : best), touched);
    touch.current = { ...nearest, pageX, pageY, draggedTo: null };
    // Keeps Android's map from taking the gesture over.
    return true;
  }

  function move({ nativeEvent }) {
    const { handle, x, y, pageX, pageY, draggedTo } = touch.current;
    const [dx, dy] = [nativeEvent.pageX - pageX, nativeEvent.pageY - pageY];
    if (!draggedTo && Math.hypot(dx, dy) < DRAG_FROM_POINTS) return;
    touch.current.draggedTo = fromScreen(view, { x: x + dx, y: Math.min(y + dy, view.height - 1) });
    drawing.drag(handle, touch.current.draggedTo);
  }

  function end() {
    const { handle, draggedTo } = touch.current;
    if (draggedTo) drawing.drop(handle, draggedTo);
    else drawing.tapHandle(handle);
  }

  return targets.map((target) => (
    <View
      key={`${target.handle.kind} ${target.handle.index}`}
      accessible
      role="button"
      aria-label={LABELS[target.handle.kind](target.handle.index)}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => drawing.tapHandle(target.handle)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => begin(target, nativeEvent)}
      onResponderMove={move}
      onResponderRelease={end}
      onResponderTerminate={drawing.cancelDrag}
      style={[styles.target, { left: target.x - REACH, top: target.y - REACH }]}
    />
  ));
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    cursor: 'pointer',
    userSelect: 'none',
  },
});
