import 'leaflet/dist/leaflet.css';
import { wrapLongitude, ZOOM } from '@picket/core';
import L from 'leaflet';
import { useCallback, useEffect, useImperativeHandle, useState } from 'react';
import { drawWorld } from '../../world/index.js';
import { LeafletMarker, LeafletShape } from './layers.js';

const FILL = { position: 'absolute', inset: 0, zIndex: 0, font: 'inherit', outline: 'none' };

const toPoint = ({ lat, lng }) => ({ lat, lng: wrapLongitude(lng) });

function createLeaflet(element, { center, zoom }, interactive) {
  return L.map(element, {
    center,
    zoom,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    // Two quick taps place two corners.
    doubleClickZoom: false,
    // Leaflet's zoom animation throws if the map is removed while it runs.
    zoomAnimation: false,
    trackResize: false,
    keyboard: interactive,
  });
}

export default function LeafletSurface({
  ref,
  initialCamera,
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
  const [leaflet, setLeaflet] = useState(null);
  const [firstCamera] = useState(initialCamera);

  const attach = useCallback(
    (element) => {
      const map = createLeaflet(element, firstCamera, interactive);
      // A covered screen has no size, and keeps its camera for when it shows again.
      const resizes = new ResizeObserver(() => element.clientHeight > 0 && map.invalidateSize());
      resizes.observe(element);
      setLeaflet(map);
      return () => {
        resizes.disconnect();
        map.remove();
      };
    },
    [firstCamera, interactive],
  );

  useImperativeHandle(ref, () => ({ moveTo: ({ center, zoom }) => leaflet.setView(center, zoom) }), [
    leaflet,
  ]);

  useEffect(
    () => (leaflet ? drawWorld(leaflet, { satellite, dark }) : undefined),
    [leaflet, satellite, dark],
  );

  useEffect(() => {
    if (leaflet) onLoad();
  }, [leaflet, onLoad]);

  useEffect(() => {
    const handlers = {
      click: ({ latlng }) => onTap(toPoint(latlng)),
      movestart: () => onMoveStart(),
      moveend: () => onMoveEnd({ center: toPoint(leaflet.getCenter()), zoom: leaflet.getZoom() }),
    };
    leaflet?.on(handlers);
    return () => void leaflet?.off(handlers);
  }, [leaflet, onTap, onMoveStart, onMoveEnd]);

  return (
    <>
      <div ref={attach} data-testid={interactive ? 'map' : 'still-map'} style={FILL} />
      {leaflet &&
        shapes.map((shape) => (
          <LeafletShape key={`${shape.kind} ${shape.key}`} map={leaflet} shape={shape} />
        ))}
      {leaflet && markers.map((marker) => <LeafletMarker key={marker.key} map={leaflet} marker={marker} />)}
    </>
  );
}
