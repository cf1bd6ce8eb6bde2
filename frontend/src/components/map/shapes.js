import { metresPerPoint } from '@picket/core';
import { palettes } from '../../theme';

const OWN_DOT_POINTS = 7;
const LOOKS = {
  faint: { stroke: 0.45, fill: 0.07, strokeWidth: 1.5 },
  speck: { stroke: 0.9, fill: 0.55, strokeWidth: 1 },
  normal: { stroke: 1, fill: 0.16, strokeWidth: 2 },
  chosen: { stroke: 1, fill: 0.3, strokeWidth: 3 },
};

/** A `#rrggbb` colour, made see-through. */
export const withOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** A boundary as the map draws it. */
export function areaShape(key, { shape, vertices, center, radiusM }, ink, look = 'normal') {
  const { stroke, fill, strokeWidth } = LOOKS[look];
  const paint = { key, strokeWidth, stroke: withOpacity(ink, stroke), fill: withOpacity(ink, fill) };
  if (shape === 'circle') return { ...paint, kind: 'circle', center, radiusM };
  return { ...paint, kind: vertices.length > 2 ? 'polygon' : 'line', points: vertices };
}

export const discShape = (key, center, radiusM, ink, look) =>
  areaShape(key, { shape: 'circle', center, radiusM }, ink, look);

/** The user's blue dot. It is a shape, so that it lies under the pins and lets taps through. */
export function ownPositionShapes(fix, view) {
  if (!fix || !view) return [];
  const { fill, onFill } = palettes.light;
  const dotM = OWN_DOT_POINTS * metresPerPoint(view);
  return [
    discShape('own accuracy', fix, Math.max(fix.accuracyM ?? 0, 2 * dotM), fill, 'faint'),
    {
      key: 'own position',
      kind: 'circle',
      center: fix,
      radiusM: dotM,
      fill,
      stroke: onFill,
      strokeWidth: 2.5,
    },
  ];
}
