import { isUndrawn } from '@picket/core';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../theme';
import { ActionButton, RoundButton, Segments, Stack } from '../ui';
import DrawingFacts from './DrawingFacts';

const SHAPES = [
  { value: 'polygon', label: 'Polygon', icon: 'shapes-outline' },
  { value: 'circle', label: 'Circle', icon: 'ellipse-outline' },
];

function offersFor({ drawing, locating, onPlaceHere, onTypeCoordinates, onTypeRadius }) {
  if (drawing.chosen !== null) {
    return [
      { label: 'Coordinates', onPress: onTypeCoordinates },
      { label: `Delete corner ${drawing.chosen + 1}`, kind: 'destructive', onPress: drawing.removeChosen },
    ];
  }
  const here = { busy: locating, onPress: onPlaceHere };
  if (drawing.boundary.shape === 'polygon')
    return [{ label: 'Add a corner where I stand', icon: 'walk', ...here }];
  return [
    { label: 'Centre on me', ...here },
    { label: 'Type a radius', onPress: onTypeRadius },
  ];
}

export default function DrawingPanel({ drawing, facts, fix, onDone, ...actions }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Stack gap="sm" style={[styles.panel, { paddingBottom: insets.bottom + space.md }]}>
      <DrawingFacts boundary={drawing.shown} facts={facts} fix={fix} />
      <Stack row gap="sm">
        {offersFor({ drawing, ...actions }).map((offer) => (
          <ActionButton key={offer.label} kind="tinted" size="small" style={styles.offer} {...offer} />
        ))}
      </Stack>
      <Segments label="Shape" options={SHAPES} value={drawing.boundary.shape} onChange={drawing.setShape} />
      <Stack row gap="xs">
        <RoundButton
          icon="arrow-undo-outline"
          label="Undo"
          disabled={!drawing.canUndo}
          onPress={drawing.undo}
        />
        <RoundButton
          icon="arrow-redo-outline"
          label="Redo"
          disabled={!drawing.canRedo}
          onPress={drawing.redo}
        />
        <RoundButton
          icon="trash-outline"
          label="Clear"
          disabled={isUndrawn(drawing.boundary)}
          onPress={drawing.clear}
        />
        <ActionButton label="Done" onPress={onDone} style={styles.done} />
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  offer: { flexGrow: 1, flexShrink: 1 },
  done: { flex: 1, marginLeft: space.xs },
}));
