import { ZOOM } from '@picket/core';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { cameraOfRegion, toNativeCamera, toPoint } from './conversions';
import GoogleMarker from './GoogleMarker';
import GoogleShape from './GoogleShape';
import { useOldestFirst } from './useOldestFirst';

// Shops and stops would compete with the pins.
const QUIET_STYLE = ['poi', 'transit'].map((featureType) => ({
  featureType,
  elementType: 'labels',
  stylers: [{ visibility: 'off' }],
}));

// iOS redraws a polygon only when its number of corners changes, so a moved corner needs a new polygon.
function keyOfShape({ key, kind, points }) {
  if (Platform.OS !== 'ios' || kind !== 'polygon') return `${kind} ${key}`;
  return `${kind} ${key} ${points.reduce((sum, { lat, lng }, i) => sum + (lat + lng * Math.PI) * (i + 1), 0)}`;
}

export default function GoogleSurface({
  ref,
  initialCamera,
  height,
  satellite,
  dark,
  interactive,
  shapes,
  markers,
  onLoad,
  onTap,
  onMoveStart,
  onMoveEnd,
}) {
  const map = useRef(null);
  useImperativeHandle(
    ref,
    () => ({ moveTo: (camera) => map.current.animateCamera(toNativeCamera(camera)) }),
    [],
  );

  const layers = useOldestFirst([
    ...shapes.map((shape) => <GoogleShape key={keyOfShape(shape)} shape={shape} />),
    ...markers.map((marker) => <GoogleMarker key={`marker ${marker.key}`} marker={marker} />),
  ]);
  const tap = ({ nativeEvent }) => onTap(toPoint(nativeEvent.coordinate));
  // Until it is laid out, the map reports a region of no size.
  const settle = (region) => region.latitudeDelta > 0 && onMoveEnd(cameraOfRegion(region, height));

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(initialCamera)}
      minZoomLevel={ZOOM.min}
      maxZoomLevel={ZOOM.max}
      mapType={satellite ? 'hybrid' : 'standard'}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      customMapStyle={QUIET_STYLE}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      // Positions on screen are worked out for a flat map, north up, centred in its frame.
      rotateEnabled={false}
      pitchEnabled={false}
      paddingAdjustmentBehavior="never"
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={onLoad}
      onPress={tap}
      onPoiClick={tap}
      onRegionChangeStart={onMoveStart}
      onRegionChangeComplete={settle}
    >
      {layers}
    </MapView>
  );
}
