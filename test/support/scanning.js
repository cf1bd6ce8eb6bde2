import { card, openTab } from './browser.js';

export async function openPhoneHealth(page) {
  await openTab(page, 'Settings');
  await card(page, 'Phone health').click();
}

export const deviceCard = (page, { name }) => page.getByRole('group', { name: `${name}'s phone` });
