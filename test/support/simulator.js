import { button, signIn } from './browser.js';

export const DESKTOP = { width: 1440, height: 900 };

/** Opens the page that `npm run dev` shows, signs in, and gives its parts. `app` is the screen of its phone. */
export async function openSimulator(page, login) {
  await page.goto('/');
  const app = page.frameLocator('iframe[title="Phone"]');
  const centreOf = async (name) => {
    const { x, y, width, height } = await page.getByRole('img', { name, exact: true }).boundingBox();
    return [x + width / 2, y + height / 2];
  };
  await signIn(app, login);

  return {
    app,
    centreOf,
    push: app.getByRole('group', { name: 'Push notification' }).first(),
    newestMail: page.getByRole('region', { name: 'Mailbox' }).getByRole('button').first(),
    narration: page.getByRole('region', { name: 'Try an alert' }).getByRole('status'),
    press: (name) => button(page, name).click(),
    flip: (name) => page.getByRole('switch', { name, exact: true }).click(),

    /** Drags a pin on the map by so many pixels. */
    async drag(name, [right, down]) {
      const [x, y] = await centreOf(name);
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + right, y + down, { steps: 8 });
      await page.mouse.up();
    },
  };
}
