import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-maps';
import { toCoordinate } from './conversions';

function GoogleShape({ shape: { kind, points, center, radiusM, stroke, strokeWidth, fill } }) {
  const line = { strokeColor: stroke, strokeWidth, tappable: false };
  if (kind === 'line') return <Polyline {...line} coordinates={points.map(toCoordinate)} />;
  if (kind === 'polygon')
    return <Polygon {...line} coordinates={points.map(toCoordinate)} fillColor={fill} />;
  return (
    <Circle
      {...line}
      center={toCoordinate(center)}
      radius={radiusM}
      fillColor={fill}
      // On Android a circle's stroke, alone among the shapes, is in pixels.
      strokeWidth={Platform.OS === 'android' ? strokeWidth * PixelRatio.get() : strokeWidth}
    />
  );
}

export default memo(GoogleShape);
