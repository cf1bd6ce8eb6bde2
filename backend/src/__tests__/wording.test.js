import { HOUR_MS, MINUTE_MS } from '@picket/core';
import { alertMail } from '../delivery/wording/alertMail.js';
import { alertPush } from '../delivery/wording/alertPush.js';
import { composeNotice } from '../delivery/wording/notice.js';
import { timeWords } from '../delivery/wording/times.js';

const NOW = Date.UTC(2027, 0, 12, 3, 30);
const PLAIN = {
  type: 'left',
  siteId: 'yard',
  siteName: 'Yard',
  lat: 41.5,
  lng: -87.25,
  accuracyM: 7.2,
  createdAt: NOW,
};

function worded(differences, { reminder = false } = {}) {
  const notice = composeNotice({
    entry: { id: 'entry', groupId: 'upload', reminder, createdAt: NOW },
    organization: { name: 'Acme <Ltd>', timeZone: 'America/Chicago' },
    alerts: differences.map(({ assetName = 'Drill', ...own }, i) => ({
      ...PLAIN,
      id: `a${i}`,
      assetId: assetName,
      assetName,
      ...own,
    })),
    now: NOW,
  });
  return { push: alertPush(notice), mail: alertMail(notice, { openAppUrl: 'https://example.test/open' }) };
}

test.each([
  ['America/Chicago', NOW, '11 January, 21:30 CST'],
  ['America/Chicago', Date.UTC(2027, 6, 1, 5, 5), '1 July, 00:05 CDT'],
  ['Asia/Kolkata', NOW, '12 January, 09:00 GMT+5:30'],
])('a time in %s names its zone', (timeZone, time, words) => {
  expect(timeWords(timeZone, NOW).full(time)).toBe(words);
});

test.each([
  [{ createdAt: NOW - 5 * MINUTE_MS }, 'Drill left Yard at 21:25 CST.'],
  [{ createdAt: NOW - 6 * MINUTE_MS }, 'Drill left Yard on 11 January, 21:24 CST.'],
  [{ lastSeenThereAt: NOW - MINUTE_MS }, 'Drill left Yard at 21:30 CST.'],
  [
    { lastSeenThereAt: NOW - 4.5 * HOUR_MS },
    'Drill left Yard: seen outside at 21:30 CST, last seen there on 11 January, 17:00 CST.',
  ],
  [
    { leftAt: NOW - 6 * HOUR_MS },
    'Drill left Yard on 11 January, 15:30 CST, and had not returned when alert hours began.',
  ],
  [{ type: 'found', siteId: null, siteName: null }, 'Drill was found off site at 21:30 CST.'],
  [{ assetName: 'Big\ndrill' }, 'Big drill left Yard at 21:30 CST.'],
])('a push for %o', (alert, message) => {
  expect(worded([alert]).push.message).toBe(message);
});

test('a move between sites is one notice, which opens both alerts', () => {
  const { push, mail } = worded([{}, { type: 'returned', siteId: 'depot', siteName: 'Depot' }]);
  expect(push).toMatchObject({
    message: 'Drill moved from Yard to Depot at 21:30 CST.',
    data: { groupId: 'upload' },
  });
  expect(mail.html).toContain('href="https://example.test/open?groupId=upload"');
});

test('a backlog gives the time of its earliest news as well as its latest', () => {
  const { push, mail } = worded([{ createdAt: NOW - HOUR_MS }, { assetName: 'Saw', type: 'returned' }]);
  expect(push.message).toBe(
    'Drill left Yard, Saw returned to Yard between 11 January, 20:30 CST and 11 January, 21:30 CST.',
  );
  expect(mail.text).toContain('- Drill · Left Yard (11 January, 20:30 CST)');
});

test('a mail about an overnight move says when the asset was last at the first site', () => {
  const arrival = { type: 'returned', siteId: 'depot', siteName: 'Depot' };
  const { mail } = worded([{ lastSeenThereAt: NOW - 4.5 * HOUR_MS }, arrival]);
  expect(mail.text).toContain('- Left Yard · 11 January, 21:30 CST; last seen there 11 January, 17:00 CST');
});

test('a reminder says what is still out before what is back', () => {
  const { push } = worded([{ assetName: 'Pump', type: 'returned' }, {}, { assetName: 'Saw' }], {
    reminder: true,
  });
  expect(push.message).toMatch(/^2 assets are still out of Yard, Pump is back on site at Yard, as of/);
});

test("a mail's text has the local time, the last position and a link into the app", () => {
  expect(worded([{}]).mail.text.split('\n').slice(0, 7)).toEqual([
    'Drill left Yard',
    '',
    'When: 11 January, 21:30 CST',
    'Last position: 41.50000, -87.25000, within 8 m',
    'https://www.google.com/maps/search/?api=1&query=41.50000,-87.25000',
    '',
    'Open in Picket: https://example.test/open?alertId=a0',
  ]);
});

test('no name becomes markup, wherever a mail shows it', () => {
  const siteName = '"><script>';
  const { html } = worded([
    { assetName: '<b>Drill</b>', siteName },
    { assetName: '<img src=x>', type: 'returned', siteName },
  ]).mail;
  expect(html).not.toMatch(/<(b>|img|script|Ltd)/);
  expect(html).toContain('&lt;b&gt;Drill&lt;/b&gt;');
});

test('500 long names fit a push, and a mail that Gmail shows whole', () => {
  const { push, mail } = worded(
    Array.from({ length: 500 }, (_, i) => ({
      assetName: `${'電'.repeat(76)} ${i}`,
      siteName: '場'.repeat(80),
      lat: i / 100,
      createdAt: NOW - i * MINUTE_MS,
    })),
  );
  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(3000);
  expect(Buffer.byteLength(mail.html)).toBeLessThan(100_000);
  expect(mail.text).toContain('and 440 more, listed in the app');
});
