import {
  answerDialog,
  button,
  card,
  expect,
  field,
  openAs,
  openSetting,
  openTab,
  shown,
  signIn,
  signOut,
  test,
} from '../support/browser.js';
import { countIn, dataOf, everyDocument } from '../support/database.js';
import { passwordResetLinkFor } from '../support/http.js';

test('a member changes their name, asks for deletion and takes it back', async ({ page, company }) => {
  const sam = await company.addMember();
  await openAs(page, sam);
  await openTab(page, 'Settings');
  await card(page, sam.email).click();
  await field(page, 'Your name').fill(' Sam  Lee ');
  await page.route(/documents:commit/, (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(shown(page, "Couldn't save, retry")).toBeVisible();
  await button(page, 'Save').click();
  await expect(card(page, 'Sam Lee')).toBeVisible();

  await button(page, 'Request data deletion').click();
  await button(page, 'Delete my data').click();
  await answerDialog(page, 'Request deletion');
  await expect(shown(page, 'Pending')).toBeVisible();
  expect(await dataOf(company.org.deletionRequests.doc(sam.userId))).toMatchObject({ status: 'pending' });
  await button(page, 'Keep my account').click();
  await expect(button(page, 'Delete my data')).toBeVisible();
  expect(await countIn(company.org.deletionRequests)).toBe(0);
});

test('a member changes their password, forgets it and resets it', async ({ page, company }) => {
  const sam = await company.addMember();
  await openAs(page, sam);
  await openSetting(page, 'Change password');
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('the second password');
  await button(page, 'Save').click();
  await expect(shown(page, 'Wrong password')).toBeVisible();
  await field(page, 'Current password').fill(sam.password);
  await button(page, 'Save').click();
  await expect(button(page, 'Change password')).toBeVisible();
  await company.backend.signIn({ ...sam, password: 'the second password' });

  await signOut(page);
  await field(page, 'Email').fill(sam.email);
  await button(page, 'Forgot password').click();
  await button(page, 'Send link').click();
  await button(page, 'Back to sign in').click();
  await fetch(`${await passwordResetLinkFor(sam.email)}&newPassword=the-third-password`);
  await signIn(page, { ...sam, password: 'the-third-password' });
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('the only admin cannot delete themselves, but can edit and delete the organization', async ({
  page,
  company,
}) => {
  const { admin, org } = company;
  await openAs(page, admin);
  await openSetting(page, 'Request data deletion');
  await expect(shown(page, 'Organization needs an admin')).toBeVisible();
  await expect(button(page, 'Delete my data')).toBeDisabled();
  await button(page, 'Back').click();

  await button(page, 'Organization').click();
  await field(page, 'Organization name').fill('Fjord Rentals');
  await card(page, 'Chicago').click();
  await page.getByRole('searchbox').fill('bergen');
  await page.getByRole('radio', { name: 'Oslo' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Admin at Fjord Rentals')).toBeVisible();
  expect((await dataOf(org.doc)).timeZone).toBe('Europe/Oslo');

  await button(page, 'Organization').click();
  await button(page, 'Delete organization').click();
  for (const [name, password, answer] of [
    ['Fjord Rentals', 'not the password', 'Wrong password'],
    ['Fjord', admin.password, 'That is not the name of this organization'],
    ['fjord rentals', admin.password, 'Sign in'],
  ]) {
    await field(page, "Type the organization's name").fill(name);
    await field(page, 'Your password').fill(password);
    await button(page, 'Delete everything').click();
    await expect(shown(page, answer)).toBeVisible();
  }
  await expect.poll(() => everyDocument(org.doc)).toEqual({});
});
