import { alertHoursField, followUp, nextFollowUpAt } from '../src/index.js';
import { isAlertTime, nextAlertTime } from '../src/tracking/alertHours.js';
import { A, circle, inWords, minute, seen, tracker } from './support/journeys.js';

const CHICAGO = 'America/Chicago';
const hours = (days, from, to) => ({ days, startMin: from * 60, endMin: to * 60 });
const NIGHTS = hours([0, 1, 2, 3, 4, 5, 6], 18, 6);

/** An asset seen once a minute at these distances. Minute 0 is 10:00 in Chicago. */
const after = (stops, site = A) =>
  tracker([site], CHICAGO).uploadEach(stops.map((eastM, i) => seen(eastM, minute(i))));

function runFollowUp(log, minutes) {
  const { state, ...raised } = followUp({ ...log, now: minute(minutes) });
  log.state = state;
  return raised;
}

describe('cooldown', () => {
  test('holds back a second leave, which stays a movement', () => {
    const log = after([0, 900, 0, 900]);
    expect(inWords(log.alerts)).toEqual(['left A', 'returned A']);
    expect(log.movements.map(({ heldBack }) => heldBack)).toEqual([null, null, 'cooldown']);
  });

  test('runs from the last alert, not from a crossing that it held back', () => {
    const log = after([0, 900, 0, 900, 0]).upload(seen(900, minute(16)));
    expect(log.alerts.map(({ at }) => at)).toEqual([1, 2, 16].map(minute));
  });

  test('of 0 holds nothing back, and one of a day outlasts visits elsewhere', () => {
    expect(after([0, 900, 0, 900], { ...A, cooldownMin: 0 }).alerts).toHaveLength(3);
    const log = tracker([{ ...A, cooldownMin: 1440 }, circle('B', 3000, 100)]);
    log.uploadEach(
      [
        [0, 0],
        [900, 1],
        [3000, 1400],
        [0, 1420],
        [900, 1440],
      ].map(([eastM, at]) => seen(eastM, minute(at))),
    );
    expect(log.movements.at(-1).heldBack).toBe('cooldown');
  });

  test.each([
    ['still out', [0, 900, 0, 900], 'left'],
    ['back on site', [900, 0, 900, 0], 'returned'],
  ])('ends in one reminder of the earlier alert when the asset is %s', (_where, stops, type) => {
    const log = after(stops);
    expect(nextFollowUpAt(log)).toBe(minute(16));
    expect(runFollowUp(log, 15).reminders).toEqual([]);
    expect(runFollowUp(log, 16)).toEqual({ alerts: [], reminders: [{ type, siteId: 'A', at: minute(1) }] });
    expect(nextFollowUpAt(log)).toBeNull();
  });

  test('owes another reminder when it hides a move after the first', () => {
    const log = after([0, 900, 0, 900]);
    runFollowUp(log, 16);
    log.upload(seen(0, minute(16.5)));
    expect(inWords(runFollowUp(log, 17).reminders)).toEqual(['returned A']);
  });

  test.each([
    ['it is back where people last heard', [0, 900, 0, 900, 0], A],
    ['its return was never announced', [0, 900, 0, 900], { ...A, alertOnReturn: false }],
  ])('owes nothing when %s', (_why, stops, site) => {
    expect(nextFollowUpAt(after(stops, site))).toBeNull();
  });

  test.each([
    ['switched off', [{ ...A, alertOnLeave: false }]],
    ['redrawn around the asset', [circle('A', 0, 2000)]],
    ['deleted', []],
  ])('sends no reminder for a site that has been %s', (_what, sites) => {
    const log = Object.assign(after([0, 900, 0, 900]), { sites }).upload();
    expect(runFollowUp(log, 20)).toEqual({ alerts: [], reminders: [] });
    expect(nextFollowUpAt(log)).toBeNull();
  });
});

describe('alert hours', () => {
  const guarded = { ...A, alertHours: NIGHTS };

  test('raise one "left" for what is still out when they begin', () => {
    const log = after([0, 900, 0, 900], guarded);
    expect(log.movements.map(({ heldBack }) => heldBack)).toEqual(Array(3).fill('outside_hours'));
    expect(runFollowUp(log, 479).alerts).toEqual([]);
    expect(runFollowUp(log, 482).alerts).toMatchObject([
      { type: 'left', at: minute(480), leftAt: minute(3) },
    ]);
    expect(nextFollowUpAt(log)).toBeNull();
    expect(inWords(log.upload(seen(0, minute(500))).alerts)).toEqual(['returned A']);
  });

  test('do not put off the reminder of a loss that happened within them', () => {
    const log = after([0, 900, 0, 900], { ...A, alertHours: hours([1], 8, 10.25) });
    expect(inWords(runFollowUp(log, 16).reminders)).toEqual(['left A']);
  });

  test('owe nothing for what is back before they begin', () => {
    expect(nextFollowUpAt(after([0, 900, 0], guarded))).toBeNull();
  });

  test.each([
    ['a Friday night runs into Saturday', hours([5], 22, 6), '2027-01-16T05:59-06:00', true],
    ['its end is outside', hours([5], 22, 6), '2027-01-16T06:00-06:00', false],
    ['the small hours of Friday are not Friday night', hours([5], 22, 6), '2027-01-15T03:00-06:00', false],
    ['a Saturday night runs into the next week', hours([6], 22, 6), '2027-01-17T01:00-06:00', true],
    ['equal times are a whole day', hours([0], 0, 0), '2027-01-17T23:59-06:00', true],
    ['a night that gains an hour ends by the clock', NIGHTS, '2027-11-07T05:30-06:00', true],
    ['so does one that loses an hour', NIGHTS, '2027-03-14T06:30-05:00', false],
  ])('%s', (_what, span, time, expected) => {
    expect(isAlertTime(span, CHICAGO, Date.parse(time))).toBe(expected);
  });

  test.each([
    ['after a weekend', CHICAGO, hours([1], 8, 17), '2027-01-11T17:00:30-06:00', '2027-01-18T08:00-06:00'],
    [
      'when clocks go forward',
      CHICAGO,
      hours([0], 8, 17),
      '2027-03-13T20:00-06:00',
      '2027-03-14T08:00-05:00',
    ],
    ['when clocks go back', CHICAGO, hours([0], 8, 17), '2027-11-06T20:00-05:00', '2027-11-07T08:00-06:00'],
    [
      'in the hour that is skipped',
      CHICAGO,
      hours([0], 2.5, 9),
      '2027-03-13T20:07-06:00',
      '2027-03-14T03:00-05:00',
    ],
    ['in a zone off the hour', 'Asia/Kathmandu', NIGHTS, '2027-01-11T09:01+05:45', '2027-01-11T18:00+05:45'],
  ])('begin on time %s', (_when, zone, span, from, expected) => {
    expect(nextAlertTime(span, zone, Date.parse(from))).toBe(Date.parse(expected));
  });

  test('need a day and two times of day', () => {
    expect(alertHoursField.parse(hours([5, 1, 5], 18, 6))).toEqual(hours([1, 5], 18, 6));
    expect(() => alertHoursField.parse(hours([], 18, 6))).toThrow('Choose at least one day');
    expect(() => alertHoursField.parse(hours([1], 18, 25))).toThrow('Choose a time of day');
  });
});
