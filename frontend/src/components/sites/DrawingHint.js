import { BOUNDARY_PROBLEMS, countOf, LIMITS } from '@picket/core';
import { StyleSheet } from 'react-native';
import MapNote from '../map/MapNote';
import { Stack } from '../ui';

// These are only the early steps of any drawing, until the user says that it is done.
const UNFINISHED = [BOUNDARY_PROBLEMS.tooFew, BOUNDARY_PROBLEMS.noCenter];

function nextStep({ shape, vertices, center }, hasMap) {
  if (!hasMap) return 'Drawing without the map';
  if (shape === 'circle') return center ? 'Drag the centre or the edge' : 'Tap to place the centre';
  if (vertices.length === 0) return 'Tap to place the first corner';
  const lacking = LIMITS.corners.min - vertices.length;
  return `${countOf(vertices.length, 'corner')} · ${lacking > 0 ? `add ${lacking} more` : 'tap or drag'}`;
}

function describeOverlap([first, ...others]) {
  return others.length === 0
    ? `Overlaps ${first.name}`
    : `Overlaps ${countOf(others.length + 1, 'other site')}`;
}

export default function DrawingHint({ boundary, facts: { problem, overlapped }, triedToFinish, hasMap }) {
  const blocked = problem && (triedToFinish || !UNFINISHED.includes(problem));
  return (
    <Stack grow gap="sm" align="flex-start" style={styles.hints}>
      {blocked ? (
        <MapNote icon="alert-circle" tone="bad" message={problem} />
      ) : overlapped.length > 0 ? (
        <MapNote icon="copy-outline" tone="warn" message={describeOverlap(overlapped)} />
      ) : (
        <MapNote message={nextStep(boundary, hasMap)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ hints: { pointerEvents: 'none' } });
