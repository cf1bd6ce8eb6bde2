import {
  answerDialog,
  button,
  card,
  expect,
  field,
  openApp,
  openAs,
  openSetting,
  openTab,
  shown,
  signIn,
  signOut,
  test,
} from '../support/browser.js';
import { dataOf } from '../support/database.js';
import { mailsTo } from '../support/inbox.js';
import { createJoinCode, newcomer } from '../support/joining.js';
import { phoneIn } from '../support/phone.js';
import { joinAs } from '../support/team.js';

const NO_MEMBERSHIP = 'Ask your administrator for a join code';

test('Acceptance check 6: the second user of a one-use code gets "Code invalid or expired"', async ({
  page,
  company,
}) => {
  const first = newcomer('Ana Ruiz');
  await openAs(page, company.admin);
  await openSetting(page, 'Team');
  await button(page, 'Invite').click();
  await field(page, 'Max uses').fill('1');
  await button(page, 'Create code').click();
  const code = await shown(page, /^[A-Z2-9]{4}-[A-Z2-9]{4}$/).textContent();

  await button(page, 'Copy').click();
  await button(page, 'Share').click();
  await expect.poll(() => phoneIn(page).read('clipboard')).toBe(code);
  await expect.poll(async () => JSON.stringify(await phoneIn(page).read('shared'))).toContain(code);
  await button(page, 'Send by email').click();
  await field(page, 'Email addresses').fill(first.email);
  await button(page, 'Send').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await mailsTo(first.email))[0].text).toContain(code);

  await signOut(page);
  await joinAs(page, first, code.toLowerCase());
  await openTab(page, 'Settings');
  await expect(shown(page, 'Staff at Test Works')).toBeVisible();
  await expect(button(page, 'Team').or(button(page, 'Tags'))).toHaveCount(0);

  await signOut(page);
  await joinAs(page, newcomer('Bo Li'), code);
  await expect(shown(page, 'Code invalid or expired')).toBeVisible();
  await expect(field(page, 'Your name')).toHaveValue('Bo Li');
});

test('Acceptance check 10: the only admin cannot become staff', async ({ page, company }) => {
  const { admin, org } = company;
  await openAs(page, admin);
  await openSetting(page, 'Team');
  await card(page, `${admin.name} (you)`).click();
  await page.getByRole('radio', { name: 'Staff' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Organization needs an admin')).toBeVisible();
  expect((await dataOf(org.members.doc(admin.userId))).role).toBe('admin');

  await createJoinCode(admin);
  await expect(page.getByText(/^Saving revokes \w{4}-\w{4}/)).toBeVisible();
  await company.addMember({ role: 'admin' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Staff at Test Works')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Sites' })).toHaveCount(0);
});

test('an admin tags a member, renames and deletes the tag, and removes them', async ({ page, company }) => {
  const { admin, org } = company;
  const sam = await company.addMember({ name: 'Sam Léa' });
  await openAs(page, admin);
  await openSetting(page, 'Team');
  await page.getByRole('searchbox').fill('lea');
  await expect(card(page, admin.name)).toHaveCount(0);
  await card(page, sam.name).click();
  await button(page, 'New tag').click();
  await field(page, 'Tag name').fill('Tools');
  await button(page, 'Create tag').click();
  await expect(page.getByRole('checkbox', { name: 'Tools' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(card(page, sam.name)).toContainText('Tools');

  const { tagIds } = await dataOf(org.members.doc(sam.userId));
  await admin.call('saveAsset', { name: 'Drill', tagIds });
  await openSetting(page, 'Tags');
  await card(page, '1 asset · 1 member').click();
  await button(page, 'Rename').click();
  await field(page, 'Tag name').fill('Kit');
  await button(page, 'Save').click();
  await card(page, 'Kit').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('Sam Léa1 asset');
  await button(page, 'Delete tag').click();
  await expect(shown(page, 'No tags yet')).toBeVisible();

  await openSetting(page, 'Team');
  await card(page, 'No tags, sees nothing').click();
  await button(page, 'Remove from team').click();
  await answerDialog(page, 'Remove');
  await expect(shown(page, '1 member')).toBeVisible();
});

test('an admin revokes a code, and follows a tag to its assets', async ({ page, company }) => {
  const { admin, backend } = company;
  const code = await createJoinCode(admin);
  await admin.call('saveAsset', {
    name: 'Drill',
    tagIds: [(await admin.call('saveTag', { name: 'Tools' })).id],
  });
  await admin.call('saveAsset', { name: 'Laptop' });
  await openAs(page, admin);
  await openSetting(page, 'Team');
  await page.getByRole('radio', { name: 'Join codes' }).click();
  await card(page, '0 of 1 used').click();
  await button(page, 'Revoke code').click();
  await answerDialog(page, 'Revoke');
  await expect(shown(page, 'Revoked')).toBeVisible();
  await expect(backend.call('joinWithCode', { code, ...newcomer('Ana') })).rejects.toThrow(
    'Code invalid or expired',
  );

  await openSetting(page, 'Tags');
  await card(page, 'Tools').click();
  await button(page, 'Show assets').click();
  await expect(shown(page, 'Drill')).toBeVisible();
  await expect(shown(page, 'Laptop')).toHaveCount(0);
});

test('a removed member is out at once, can join again, and can delete their account', async ({
  page,
  company,
}) => {
  const sam = await company.addMember();
  const remove = () => company.admin.call('removeMember', { userId: sam.userId });
  await openAs(page, sam);
  await remove();
  await expect(shown(page, NO_MEMBERSHIP)).toBeVisible();

  await field(page, 'Join code').fill(await createJoinCode(company.admin, { role: 'manager' }));
  await field(page, 'Your name').fill('Sam Lee');
  await button(page, 'Join').click();
  await expect(page.getByRole('tab', { name: 'Sites' })).toBeVisible();

  await remove();
  await button(page, 'Delete my account').click();
  await field(page, 'Password').fill(sam.password);
  await button(page, 'Delete account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await signIn(page, sam);
  await expect(shown(page, 'Wrong email or password')).toBeVisible();
});

test('a join whose answer is lost succeeds on the retry, although it spent the code', async ({
  page,
  company,
}) => {
  await openApp(page);
  await page.route('**/joinWithCode', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await joinAs(page, newcomer('Ana Ruiz'), await createJoinCode(company.admin));
  await expect(shown(page, /^Couldn't join/)).toBeVisible();
  await button(page, 'Join').click();
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a sheet that is closed before the answer still says how it went', async ({ page, company }) => {
  await company.admin.call('saveTag', { name: 'Kit' });
  await openAs(page, company.admin);
  await openSetting(page, 'Tags');

  async function deleteAndClose() {
    const held = new Promise((hold) => page.route('**/deleteTag', hold, { times: 1 }));
    await card(page, 'Kit').click();
    await button(page, 'Delete').click();
    await button(page, 'Delete tag').click();
    const call = await held;
    await button(page, 'Close').click();
    return call;
  }
  await (await deleteAndClose()).abort();
  await expect(shown(page, "Couldn't delete, retry")).toBeVisible();
  await (await deleteAndClose()).continue();
  await expect(shown(page, '“Kit” deleted')).toBeVisible();
});
