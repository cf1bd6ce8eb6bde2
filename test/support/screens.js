import AxeBuilder from '@axe-core/playwright';
import { expect, shown } from './browser.js';

const PHONES = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
];
const THEMES = ['dark', 'light'];
const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// About reaching a scrolling area with a keyboard's Tab key, which has no part in a phone app.
const DESKTOP_RULES = ['scrollable-region-focusable'];
const FRAMES_TO_SETTLE = 8;

async function settle(page) {
  await page.evaluate(async (frames) => {
    await document.fonts.ready;
    for (let frame = 0; frame < frames; frame += 1) await new Promise(requestAnimationFrame);
  }, FRAMES_TO_SETTLE);
}

async function accessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(STANDARDS)
    .disableRules(DESKTOP_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Saves screenshots/<name>.<width>.<theme>.png for both widths and themes, and checks accessibility. */
export async function capture(page, name, sizes = PHONES) {
  const viewport = page.viewportSize();
  for (const colorScheme of THEMES) {
    await page.emulateMedia({ colorScheme });
    for (const size of sizes) {
      await page.setViewportSize(size);
      await settle(page);
      await page.screenshot({ path: `screenshots/${name}.${size.width}.${colorScheme}.png` });
    }
    expect.soft(await accessibilityFaults(page), `${name} in the ${colorScheme} theme`).toEqual([]);
  }
  await page.setViewportSize(viewport);
  await settle(page);
}

export async function captureWhen(page, text, name) {
  await expect(shown(page, text)).toBeVisible();
  await capture(page, name);
}

/** From the next load on, the phone starts without its copy of one list, such as 'sites'. */
export function forgetCachedList(page, list) {
  return page.addInitScript((part) => {
    for (const key of Object.keys(localStorage)) if (key.includes(part)) localStorage.removeItem(key);
  }, `:${list}:`);
}
