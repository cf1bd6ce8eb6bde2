import { extentOf, isUndrawn } from '@picket/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { corner, themedStyles, useColors } from '../../theme';
import { describeBoundary } from '../../utils/siteWords';
import StillMap from '../map/StillMap';
import { IconDisc, Panel, Row } from '../ui';
import { boundaryShapes } from './boundaryShapes';
import BoundarySketch from './BoundarySketch';
import OutlineThumbnail from './OutlineThumbnail';

function wordsFor(boundary, problem) {
  if (isUndrawn(boundary))
    return { label: 'Draw the boundary', detail: 'Tap its corners, walk the fence or set a circle' };
  return { label: 'Edit the boundary', detail: problem ? 'Not finished yet' : describeBoundary(boundary) };
}

/** The form's picture of the boundary, which opens the editor. */
export default function BoundaryPreview({ boundary, problem, invalid, onPress }) {
  const styles = useStyles();
  const { tones } = useColors();
  const points = useMemo(() => extentOf(boundary), [boundary]);
  const shapes = useMemo(() => boundaryShapes(boundary, tones), [boundary, tones]);
  const words = wordsFor(boundary, problem);
  return (
    <Panel
      flat
      aria-label={words.label}
      onPress={() => onPress()}
      style={[styles.panel, invalid && styles.invalid]}
    >
      <View style={styles.picture}>
        {isUndrawn(boundary) ? (
          <View style={styles.middle}>
            <BoundarySketch />
          </View>
        ) : (
          <StillMap
            points={points}
            shapes={shapes}
            fallback={
              <View style={styles.middle}>
                <OutlineThumbnail boundary={boundary} size={160} />
              </View>
            }
          />
        )}
      </View>
      <Row {...words} trailing={<IconDisc icon="create-outline" size={36} />} />
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { padding: 0 },
  invalid: { borderColor: colors.tones.bad.ink },
  picture: {
    height: 168,
    overflow: 'hidden',
    borderTopLeftRadius: corner.card - 1,
    borderTopRightRadius: corner.card - 1,
  },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.sunken },
}));
