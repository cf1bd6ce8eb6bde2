import { countOf, distinctCorners, formatCoordinates, parseCoordinates } from '@picket/core';
import { useState } from 'react';
import { ActionButton, Sheet, TextField } from '../ui';

const HINT =
  'Decimal, N/S/E/W, degrees and minutes, or a map link. For a whole outline, paste one corner a line.';

function describeReading(points) {
  if (!points) return HINT;
  return `Read as ${points.length === 1 ? formatCoordinates(points[0]) : countOf(distinctCorners(points).length, 'corner')}`;
}

function mainAction(drawing, points) {
  if (points?.length > 1) return { label: 'Use as the outline', apply: drawing.setOutline };
  if (drawing.chosen !== null) {
    return { label: `Move corner ${drawing.chosen + 1} here`, apply: ([point]) => drawing.moveChosen(point) };
  }
  const label = drawing.boundary.shape === 'circle' ? 'Put the centre here' : 'Add a corner here';
  return { label, apply: ([point]) => drawing.place(point) };
}

/** Takes typed or pasted positions. `onReveal(points)` follows an edit; `onJump` is absent without a map. */
export default function CoordinatesSheet({ drawing, onReveal, onJump, onClose }) {
  const corner = drawing.boundary.vertices[drawing.chosen];
  const [text, setText] = useState(corner ? formatCoordinates(corner) : '');
  const [tried, setTried] = useState(false);
  const { points, problem } = parseCoordinates(text);
  const { label, apply } = mainAction(drawing, points);

  function finish(...steps) {
    if (problem) return setTried(true);
    steps.forEach((step) => step(points));
    onClose();
  }

  return (
    <Sheet
      visible
      title="Coordinates"
      onClose={onClose}
      footer={
        <>
          <ActionButton label={label} onPress={() => finish(apply, onReveal)} />
          {onJump && (
            <ActionButton kind="plain" label="Just show it on the map" onPress={() => finish(onJump)} />
          )}
        </>
      }
    >
      <TextField
        label="Latitude and longitude"
        placeholder="41.8781, -87.6298"
        value={text}
        onChangeText={setText}
        error={tried ? problem : undefined}
        hint={describeReading(points)}
        multiline
        autoFocus
        selectTextOnFocus
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
