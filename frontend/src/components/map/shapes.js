import { palettes, useColors } from '../../theme';

const LOOKS = {
  faint: { stroke: 0.45, fill: 0.07, strokeWidth: 1.5 },
  normal: { stroke: 1, fill: 0.16, strokeWidth: 2 },
  chosen: { stroke: 1, fill: 0.3, strokeWidth: 3 },
};

/** A `#rrggbb` colour, made see-through. */
export const withOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

/** Aerial pictures are dark, so lines on them take the dark theme's brighter inks. */
export function useMapTones(satellite) {
  const colors = useColors();
  return (satellite ? palettes.dark : colors).tones;
}

/** A boundary as the map draws it. */
export function areaShape(key, { shape, vertices, center, radiusM }, ink, look = 'normal') {
  const { stroke, fill, strokeWidth } = LOOKS[look];
  const paint = { key, strokeWidth, stroke: withOpacity(ink, stroke), fill: withOpacity(ink, fill) };
  if (shape === 'circle') return { ...paint, kind: 'circle', center, radiusM };
  return { ...paint, kind: vertices.length > 2 ? 'polygon' : 'line', points: vertices };
}

export const discShape = (key, center, radiusM, ink, look) =>
  areaShape(key, { shape: 'circle', center, radiusM }, ink, look);
