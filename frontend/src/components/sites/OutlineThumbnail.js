import { cameraFitting, toScreen } from '@picket/core';
import { memo } from 'react';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { useColors } from '../../theme';

/** A boundary's shape, north up, drawn without a map. */
function OutlineThumbnail({ boundary: { shape, vertices }, size }) {
  const { ink } = useColors().tones.good;
  const margin = size / 6;
  const paint = { stroke: ink, strokeWidth: 2, strokeLinejoin: 'round', fill: ink, fillOpacity: 0.18 };

  function corners() {
    const frame = { width: size, height: size };
    const padding = { top: margin, right: margin, bottom: margin, left: margin };
    const view = { ...frame, ...cameraFitting(vertices, frame, { padding, maxZoom: 24 }) };
    return vertices
      .map((vertex) => toScreen(view, vertex))
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`);
  }

  return (
    <Svg aria-hidden width={size} height={size}>
      {shape === 'circle' ? (
        <Circle cx={size / 2} cy={size / 2} r={size / 2 - margin} {...paint} />
      ) : (
        <Polygon points={corners().join(' ')} {...paint} />
      )}
    </Svg>
  );
}

export default memo(OutlineThumbnail);
