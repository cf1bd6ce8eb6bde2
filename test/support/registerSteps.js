import { button, expect } from './browser.js';
import { phoneIn } from './phone.js';

export const countTab = (page, name) => page.getByRole('radio', { name, exact: true });

/** Chooses from the More menu of the Assets screen. */
export async function chooseFromMore(page, label) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export async function pickFile(page, file) {
  await button(page, 'Choose a CSV file').click();
  await phoneIn(page).chooseFile({ name: 'tools.csv', ...file });
}

/** Runs `act`, and gives the `name` and the `lines` of the file that it shares. */
export async function sharedBy(page, act) {
  const phone = phoneIn(page);
  await phone.setState({ shared: [] });
  await act();
  await expect.poll(() => phone.read('shared')).toHaveLength(1);
  const [{ name, text }] = await phone.read('shared');
  return { name, text, lines: text.trim().split('\r\n') };
}
