import { test as base, expect } from '@playwright/test';
import { liveBackend } from './backends.js';
import { createCompany } from './company.js';
import { missingIndexesIn } from './indexes.js';

// What the browser and libraries say about refusals, cut networks and reduced motion, which tests cause on purpose.
const NOT_OURS =
  /Failed to load resource|@firebase\/firestore|Reduced motion setting|props\.pointerEvents is deprecated/;

export { expect };

/** A list that gains a browser context's errors and warnings of ours, and its queries with no index. */
export function collectComplaints(context) {
  const complaints = [];
  context.on('request', (request) => complaints.push(...missingIndexesIn(request)));
  context.on('weberror', (failure) => complaints.push(failure.error().stack));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NOT_OURS.test(message.text()))
      complaints.push(message.text());
  });
  return complaints;
}

/** Playwright's `test` with a new `company`. A console complaint of ours, or a query with no index, fails it. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  backend: [({}, provide) => provide(liveBackend()), { scope: 'worker' }],
  company: async ({ backend }, provide) => provide(await createCompany(backend)),
  complaints: [
    async ({ context }, provide) => {
      const complaints = collectComplaints(context);
      await provide(complaints);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
});

/** Opens the app on a simulated phone. `phone` presets its state. */
export async function openApp(page, phone = {}) {
  await page.addInitScript((preset) => (globalThis.picketPreset = preset), phone);
  await page.goto('/');
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** A card or a row, by any part of what it says. */
export const card = (page, name) => page.getByRole('button', { name });

/** Text on the screen in front. Screens behind it stay mounted, so plain text queries would find theirs too. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const answerDialog = (page, label) => button(page.getByRole('dialog'), label).click();

export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await button(page, name).click();
}

export async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function signOut(page) {
  await openSetting(page, 'Sign out');
  await answerDialog(page, 'Sign out');
}

/** Opens the app, signs a member in and waits for the tabs. */
export async function openAs(page, member, phone) {
  await openApp(page, phone);
  await signIn(page, member);
  await expect(page.getByRole('tablist')).toBeVisible();
}
