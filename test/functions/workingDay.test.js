import { simulateDay } from '../simulation/simulateDay.js';

const MUST_OCCUR = [
  'dropped',
  'unanswered',
  'doubled',
  'offline',
  'rotated',
  'reportedLate',
  'reminders',
  'mails',
  'pushes',
];

test('a short working day with failing phones and senders loses, doubles and leaks nothing', async () => {
  const { problems, counts } = await simulateDay({ seed: 1, phones: 6, assets: 48, sites: 3, rounds: 16 });
  expect(problems).toEqual([]);
  expect(MUST_OCCUR.filter((name) => !counts[name])).toEqual([]);
});
