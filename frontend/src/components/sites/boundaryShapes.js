import { crossingEdges } from '@picket/core';
import { areaShape } from '../map/shapes';

/** A boundary that may be unfinished, with any edges that cross in red. */
export function boundaryShapes(boundary, tones) {
  const { shape, vertices, center } = boundary;
  if (shape === 'circle' ? !center : vertices.length < 2) return [];
  const faults = shape === 'polygon' ? crossingEdges(vertices) : [];
  return [
    areaShape('boundary', boundary, tones.good.ink, faults.length > 0 ? 'faint' : 'chosen'),
    ...faults.map((points, i) => ({
      key: `fault ${i}`,
      kind: 'line',
      points,
      stroke: tones.bad.ink,
      strokeWidth: 4,
    })),
  ];
}
