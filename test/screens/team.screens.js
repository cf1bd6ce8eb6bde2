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
  test,
} from '../support/browser.js';
import { createCompany } from '../support/company.js';
import { createJoinCode, newcomer } from '../support/joining.js';
import { phoneIn } from '../support/phone.js';
import { capture, forgetCachedList } from '../support/screens.js';
import { joinAs } from '../support/team.js';

const LONG_NAME = 'Maria de los Ángeles Featherstonehaugh-Okonkwo';
const TAGS = ['Power tools', 'Survey', 'Lifting', 'IT', 'Concrete and formwork crew, night shift'];

async function staffedCompany(backend) {
  const company = await createCompany(backend, { name: 'Halvorsen Construction' });
  const { admin, org, addMember } = company;
  await org.members.doc(admin.userId).update({ name: 'Ingrid Halvorsen' });
  const tagIds = [];
  for (const name of TAGS) tagIds.push((await admin.call('saveTag', { name })).id);
  for (let n = 0; n < 7; n += 1)
    await admin.call('saveAsset', { name: `Tool ${n}`, tagIds: [tagIds[n % 3]] });
  await addMember({ role: 'manager', name: 'Marcus Bell' });
  await addMember({ name: LONG_NAME, tagIds: tagIds.toReversed() });
  await addMember({ name: 'Tom Walsh' });
  return { ...company, tagIds, dana: await addMember({ name: 'Dana Ortiz', tagIds: tagIds.slice(0, 2) }) };
}

const back = (page) => button(page, 'Back').click();

async function captureWith(page, text, name) {
  await expect(shown(page, text).first()).toBeVisible();
  await capture(page, name);
}

test('before a membership', async ({ page, backend }) => {
  const ana = newcomer('Ana Ruiz');
  await backend.auth.createUser({ email: ana.email, password: ana.password });
  await openApp(page);
  await captureWith(page, 'Picket', 'sign-in');
  await signIn(page, { ...ana, password: 'not the password' });
  await captureWith(page, 'Wrong email or password', 'sign-in-refused');
  await button(page, 'Forgot password').click();
  await captureWith(page, 'Send link', 'forgot-password');
  await button(page, 'Send link').click();
  await captureWith(page, 'Check your inbox', 'forgot-password-sent');
  await back(page);
  await joinAs(page, ana, 'ABCD-EFGH');
  await captureWith(page, 'Code invalid or expired', 'join-refused');
  await back(page);
  await answerDialog(page, 'Leave');
  await signIn(page, ana);
  await captureWith(page, 'Delete my account', 'no-membership');
  await button(page, 'Delete my account').click();
  await captureWith(page, 'Delete account', 'delete-account');
});

test('team', async ({ page, backend }) => {
  const { admin, tagIds } = await staffedCompany(backend);
  await openAs(page, admin);
  await openSetting(page, 'Team');
  await captureWith(page, 'Dana Ortiz', 'team-members');
  await card(page, LONG_NAME).click();
  await captureWith(page, 'Role', 'team-member');
  await button(page, 'Remove from team').click();
  await captureWith(page, 'Remove', 'team-remove');
  await answerDialog(page, 'Cancel');
  await back(page);
  await page.getByRole('radio', { name: 'Join codes' }).click();
  await captureWith(page, 'No join codes yet', 'team-codes-empty');
  await button(page, 'Invite').click();
  await captureWith(page, 'Create code', 'team-new-code');
  await back(page);

  await admin.call('revokeJoinCode', { code: await createJoinCode(admin, { role: 'manager' }) });
  const code = await createJoinCode(admin, { maxUses: 5, tagIds: tagIds.slice(0, 2) });
  await backend.call('joinWithCode', { code, ...newcomer('Ana Ruiz') });
  await captureWith(page, /1 of 5 used/, 'team-codes');
  await card(page, 'Active').click();
  await captureWith(page, 'Ana Ruiz', 'team-code');
  await button(page, 'Send by email').click();
  await captureWith(page, 'Email this code', 'team-mail-code');
  await button(page, 'Close').click();
  await back(page);
  await phoneIn(page).setState({ airplane: true });
  await captureWith(page, /^Offline/, 'team-offline');
  await openSetting(page, 'Team');
  await captureWith(page, "Couldn't load the team", 'team-failed');
});

test('the team while loading', async ({ page, company }) => {
  await openAs(page, company.admin);
  await expect(shown(page, 'No assets yet')).toBeVisible();
  await page.route('**/Listen/channel*', () => {});
  await openSetting(page, 'Team');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture(page, 'team-loading');
});

test('tags without a network', async ({ page, backend }) => {
  await openAs(page, (await staffedCompany(backend)).admin);
  await openSetting(page, 'Tags');
  await expect(shown(page, '3 assets · 2 members')).toBeVisible();
  await phoneIn(page).setState({ airplane: true });
  await captureWith(page, /^Offline – last synced/, 'tags-offline');

  await forgetCachedList(page, 'tags');
  await page.reload();
  await openSetting(page, 'Tags');
  await captureWith(page, "Couldn't load tags", 'tags-failed');
});

test('tags', async ({ page, backend }) => {
  const { admin, tagIds } = await staffedCompany(backend);
  await openAs(page, admin);
  await openSetting(page, 'Tags');
  await captureWith(page, '3 assets · 2 members', 'tags-full');
  await card(page, 'Power tools').click();
  await captureWith(page, 'Rename', 'tags-menu');
  await button(page, 'Delete').click();
  await captureWith(page, 'Dana Ortiz', 'tags-delete');
  await button(page, 'Close').click();
  await button(page, 'New tag').click();
  await field(page, 'Tag name').fill('SURVEY');
  await button(page, 'Create tag').click();
  await captureWith(page, /already a tag/, 'tags-new-refused');
  await button(page, 'Close').click();
  for (const id of tagIds) await admin.call('deleteTag', { id });
  await captureWith(page, 'No tags yet', 'tags-empty');
});

test("an admin's settings", async ({ page, backend }) => {
  await openAs(page, (await staffedCompany(backend)).admin);
  await openTab(page, 'Settings');
  await captureWith(page, 'Team', 'settings-admin');
  await button(page, 'Request data deletion').click();
  await captureWith(page, 'Organization needs an admin', 'settings-deletion-last-admin');
  await back(page);
  await button(page, 'Organization').click();
  await captureWith(page, 'Time zone', 'settings-organization');
  await card(page, 'Chicago').click();
  await captureWith(page, /Abidjan/, 'settings-time-zone');
  await button(page, 'Close').click();
  await button(page, 'Delete organization').click();
  await captureWith(page, 'Delete everything', 'settings-delete-organization');
});

test("a staff member's settings", async ({ page, backend }) => {
  await openAs(page, (await staffedCompany(backend)).dana);
  await openTab(page, 'Settings');
  await card(page, 'Dana Ortiz').click();
  await captureWith(page, 'Your access', 'settings-profile');
  await back(page);
  await button(page, 'Change password').click();
  await captureWith(page, 'Save', 'settings-password');
  await back(page);
  await button(page, 'Request data deletion').click();
  await captureWith(page, 'What stays', 'settings-deletion');
  await button(page, 'Delete my data').click();
  await answerDialog(page, 'Request deletion');
  await captureWith(page, 'Pending', 'settings-deletion-pending');
  await back(page);
  await captureWith(page, 'Deletion requested', 'settings-staff');
});
