import L from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

/** Shows its children centred on a position. With `onDrop` it can be dragged. */
export default function Pin({ map, position, level = 0, onLift, onDrag, onDrop, children }) {
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [0, 0] });
    return L.marker(position, {
      icon,
      draggable: Boolean(onDrop),
      interactive: Boolean(onDrop),
      keyboard: false,
    });
  });
  const [dragged, setDragged] = useState(false);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    if (!dragged) marker.setLatLng(position).setZIndexOffset(level * 10_000);
  }, [marker, position, level, dragged]);

  useEffect(() => {
    const handlers = {
      dragstart() {
        setDragged(true);
        onLift?.();
      },
      drag: () => onDrag?.(marker.getLatLng()),
      async dragend() {
        await onDrop(marker.getLatLng());
        setDragged(false);
      },
    };
    marker.on(handlers);
    return () => void marker.off(handlers);
  }, [marker, onLift, onDrag, onDrop]);

  return createPortal(children, element);
}
