import fc from 'fast-check';
import { alertHoursField, DAY_MS, MINUTE_MS } from '../src/index.js';
import { isAlertTime, nextAlertTime } from '../src/tracking/alertHours.js';

const CHICAGO = 'America/Chicago';
const WEEKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [0, ...WEEKDAYS, 6];
const working = (days, from, to) => ({ days, startMin: from * 60, endMin: to * 60, except: true });
const DAY_SHIFT = working(WEEKDAYS, 7, 17);

test.each([
  ['a working minute', '2027-01-15T16:59-06:00', false],
  ['Friday at closing time', '2027-01-15T17:00-06:00', true],
  ['Saturday noon', '2027-01-16T12:00-06:00', true],
  ['Sunday noon', '2027-01-17T12:00-06:00', true],
  ['Monday before work', '2027-01-18T06:59-06:00', true],
  ['Monday at opening time', '2027-01-18T07:00-06:00', false],
  ['a weeknight', '2027-01-20T02:00-06:00', true],
  ['the repeated hour of a weekend', '2027-11-07T01:30-06:00', true],
  ['before work, after clocks went back', '2027-11-08T06:30-06:00', true],
  ['at work, after clocks went forward', '2027-03-15T07:30-05:00', false],
])('outside working hours: %s', (_when, time, alerts) => {
  expect(isAlertTime(DAY_SHIFT, CHICAGO, Date.parse(time))).toBe(alerts);
});

test.each([
  ['a day shift', DAY_SHIFT, '2027-01-15T09:10:30-06:00', '2027-01-15T17:00-06:00'],
  ['five whole days', working(WEEKDAYS, 0, 0), '2027-01-11T09:00-06:00', '2027-01-16T00:00-06:00'],
  ['a night that loses an hour', working([6], 22, 6), '2027-03-13T23:00-06:00', '2027-03-14T06:00-05:00'],
  ['a night that gains an hour', working([6], 22, 6), '2027-11-06T23:00-05:00', '2027-11-07T06:00-06:00'],
  ['a shift whose end is skipped', working([6], 18, 2.5), '2027-03-13T20:07-06:00', '2027-03-14T03:00-05:00'],
])('alerts resume at the end of %s', (_shift, hours, from, expected) => {
  expect(nextAlertTime(hours, CHICAGO, Date.parse(from))).toBe(Date.parse(expected));
});

test('working hours alert exactly when the same set hours do not, and resume within a week', () => {
  const minuteOfDay = fc.integer({ min: 0, max: 1439 });
  const spans = fc
    .record({ days: fc.subarray(EVERY_DAY, { minLength: 1 }), startMin: minuteOfDay, endMin: minuteOfDay })
    .filter((span) => alertHoursField.safeParse({ ...span, except: true }).success);
  const times = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2028-01-01') });
  fc.assert(
    fc.property(spans, times, (span, at) => {
      const hours = { ...span, except: true };
      expect(isAlertTime(hours, CHICAGO, at)).toBe(!isAlertTime(span, CHICAGO, at));
      const resumesAt = nextAlertTime(hours, CHICAGO, at);
      expect(resumesAt - at).toBeLessThan(8 * DAY_MS);
      expect(isAlertTime(hours, CHICAGO, resumesAt)).toBe(true);
      expect(resumesAt > at && isAlertTime(hours, CHICAGO, resumesAt - MINUTE_MS)).toBe(false);
    }),
    { seed: 7 },
  );
});

test('working hours that fill the week are refused', () => {
  expect(() => alertHoursField.parse(working(EVERY_DAY, 6, 6))).toThrow('leave no time for alerts');
  expect(alertHoursField.parse(working(EVERY_DAY, 6, 5.5))).toEqual(working(EVERY_DAY, 6, 5.5));
});
