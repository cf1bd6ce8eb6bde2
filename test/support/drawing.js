import { fromScreen, toScreen, ZOOM } from '@picket/core';
import { ORIGIN } from '../../dev/world/origin.js';
import { button, expect, field, openTab } from './browser.js';

export const measure = (page, label) => page.getByTestId(`measure-${label}`);

export async function enterCoordinates(page, text, action) {
  await button(page, 'Type coordinates').click();
  await field(page, 'Latitude and longitude').fill(text);
  await button(page, action).click();
}

/**
 * Starts a new site and opens its map, which centres on the phone at the town's origin.
 * Spots are `[x, y]` in points from the middle of the map, rightwards and downwards.
 */
export async function startDrawing(page, name) {
  await openTab(page, 'Sites');
  await button(page, 'Add site').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Draw the boundary').click();
  await expect(page.getByText(/^GPS ±/)).toBeVisible();

  const box = await page.getByTestId('map').last().boundingBox();
  const view = { center: ORIGIN, zoom: ZOOM.street, width: box.width, height: box.height };
  const middle = toScreen(view, ORIGIN);
  const onPage = ([x, y]) => [box.x + middle.x + x, box.y + middle.y + y];
  return {
    positionAt: ([x, y]) => fromScreen(view, { x: middle.x + x, y: middle.y + y }),
    async tap(...spots) {
      for (const spot of spots) await page.mouse.click(...onPage(spot));
    },
    async drag(handle, spot) {
      await button(page, handle).hover();
      await page.mouse.down();
      await page.mouse.move(...onPage(spot), { steps: 4 });
      await page.mouse.up();
    },
  };
}
