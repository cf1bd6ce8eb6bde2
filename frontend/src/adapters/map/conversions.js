import { fromWorld, toWorld, worldSizeAt } from '@picket/core';

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
export const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

// Android reads pitch and heading without checking that they are there.
export const toNativeCamera = ({ center, zoom }) => ({
  center: toCoordinate(center),
  zoom,
  pitch: 0,
  heading: 0,
});

/** A region's latitude lies halfway between its edges in degrees, which is not the middle of the screen. */
export function cameraOfRegion({ latitude, longitude, latitudeDelta }, height) {
  const top = toWorld({ lat: latitude + latitudeDelta / 2, lng: longitude });
  const bottom = toWorld({ lat: latitude - latitudeDelta / 2, lng: longitude });
  return {
    center: fromWorld({ x: top.x, y: (top.y + bottom.y) / 2 }),
    zoom: Math.log2(height / (bottom.y - top.y) / worldSizeAt(0)),
  };
}
