import { wrapLongitude } from '@picket/core';
import L from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const BARE_BUTTON = { display: 'flex', flexDirection: 'column', padding: 0, border: 0, background: 'none' };

/** Leaflet does not wrap round the globe, so a point goes on the copy of the world that is in view. */
function inView(map, { lat, lng }) {
  const middle = map.getCenter().lng;
  return [lat, middle + wrapLongitude(lng - middle)];
}

function createLayer(map, { kind, points, center, radiusM, stroke, strokeWidth, fill }) {
  const style = { color: stroke, weight: strokeWidth, fillColor: fill, fillOpacity: 1, interactive: false };
  if (kind === 'circle') return L.circle(inView(map, center), { ...style, radius: radiusM });
  const corners = points.map((point) => inView(map, point));
  return kind === 'polygon' ? L.polygon(corners, style) : L.polyline(corners, style);
}

export function LeafletShape({ map, shape }) {
  useEffect(() => {
    const layer = createLayer(map, shape).addTo(map);
    return () => void layer.remove();
  }, [map, shape]);
  return null;
}

export function LeafletMarker({ map, marker: { point, width, height, view, label, onPress } }) {
  // Kept from the first render, as a phone's map keeps its first picture of the view.
  const [firstView] = useState(view);
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [width, height] });
    return L.marker(point, { icon, interactive: false, keyboard: false });
  });

  useEffect(() => void layer.setLatLng(inView(map, point)), [map, layer, point]);
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);

  function press(event) {
    // The map must not take it for a tap on the ground.
    event.stopPropagation();
    if (!map.dragging.moved()) onPress();
  }

  const style = { ...BARE_BUTTON, width, height };
  return createPortal(
    onPress ? (
      <button
        aria-label={label}
        onClick={press}
        style={{ ...style, cursor: 'pointer', pointerEvents: 'auto' }}
      >
        {firstView}
      </button>
    ) : (
      <div style={style}>{firstView}</div>
    ),
    element,
  );
}
