import { button, field } from './browser.js';

/** Fills in and sends the form behind "Join with code". */
export async function joinAs(page, { name, email, password }, code) {
  await button(page, 'Join with code').click();
  await field(page, 'Join code').fill(code);
  await field(page, 'Your name').fill(name);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Join').click();
}
