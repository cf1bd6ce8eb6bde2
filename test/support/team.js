import { button, field, openTab } from './browser.js';

/** A card or a row, by any part of what it says. */
export const card = (page, name) => page.getByRole('button', { name });

export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await button(page, name).click();
}

/** Fills in and sends the form behind "Join with code". */
export async function joinAs(page, { name, email, password }, code) {
  await button(page, 'Join with code').click();
  await field(page, 'Join code').fill(code);
  await field(page, 'Your name').fill(name);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Join').click();
}

export const answerDialog = (page, label) => button(page.getByRole('dialog'), label).click();

export async function signOut(page) {
  await openSetting(page, 'Sign out');
  await answerDialog(page, 'Sign out');
}
