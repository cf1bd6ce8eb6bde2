import { openTab } from './browser.js';

export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

export const deviceCard = (page, { name }) => page.getByRole('group', { name: `${name}'s phone` });
