import { offsetBy } from '@picket/core';
import { ORIGIN } from './origin.js';
import { paintWorld } from './paint.js';
import { MAP_PALETTES } from './palettes.js';

const ONE_METRE_EAST = offsetBy(ORIGIN, { eastM: 1 });
const VIEW_CHANGES = 'move resize';

/** Draws the made-up town behind a Leaflet map, in place of tiles. Gives the function that removes it. */
export function drawWorld(map, { satellite = false, dark = false } = {}) {
  const colours = satellite ? MAP_PALETTES.satellite : MAP_PALETTES[dark ? 'dark' : 'light'];
  const canvas = document.createElement('canvas');
  canvas.style.cssText = 'position: absolute; inset: 0; width: 100%; height: 100%; pointer-events: none';
  map.getContainer().prepend(canvas);

  function paint() {
    const { x: width, y: height } = map.getSize();
    Object.assign(canvas, { width: width * devicePixelRatio, height: height * devicePixelRatio });
    const context = canvas.getContext('2d');
    context.scale(devicePixelRatio, devicePixelRatio);
    const middle = map.project(ORIGIN);
    const scale = map.project(ONE_METRE_EAST).x - middle.x;
    paintWorld(context, colours, { width, height, scale, origin: middle.subtract(map.getPixelBounds().min) });
  }

  map.on(VIEW_CHANGES, paint);
  paint();

  return () => {
    map.off(VIEW_CHANGES, paint);
    canvas.remove();
  };
}
