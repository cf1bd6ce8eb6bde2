import { progressOf } from '../simulation/progress.js';
import { createPhone } from '../standIns/phone.js';

const LEFT = {
  type: 'left',
  siteId: 'yard',
  siteName: 'Yard',
  at: 1000,
  noticeIds: ['alert-1', 'group-1'],
  visible: true,
};

function progress({ verdict = null, expected = 'left', leftUnheard, phone, ...state }) {
  const world = { sites: [{ id: 'yard', emailEnabled: true }] };
  return progressOf(
    { trip: { expected, leftUnheard, verdict }, world, mails: [], pushes: [], ...state },
    createPhone(phone).getState(),
  );
}

test('only the notices of this trip’s alert count, with their delay', () => {
  const pushes = [
    { at: 1200, data: { alertId: 'older' } },
    { at: 1500, data: { groupId: 'group-1' } },
  ];
  const { steps, sentence } = progress({
    verdict: LEFT,
    pushes,
    mails: [{ at: 1300, text: 'alertId=older' }],
  });
  expect(steps.map(({ done }) => done)).toEqual([true, true, true, false]);
  expect(steps[2].note).toBe('+0.5 s');
  expect(sentence).toBe('Left Yard. No mail has reached this mailbox yet.');
});

test.each([
  [{ phone: { bluetooth: false } }, /Bluetooth is off/],
  [{ phone: { permissions: { location: 'denied' } } }, /no precise location/],
  [{ phone: { foreground: false, permissions: { backgroundLocation: 'denied' } } }, /in the background/],
  [{ phone: { pace: null } }, /not scanning/],
  [{ phone: { pace: 'moving', airplane: true } }, /until airplane mode is off/],
  [{ phone: { pace: 'moving' }, leftUnheard: true }, /never left/],
  [{ expected: null }, /crossed no boundary/],
  [{ verdict: { ...LEFT, heldBack: 'cooldown' } }, /cooldown held the alert back/],
  [{ verdict: { ...LEFT, visible: false } }, /lacks its tag/],
  [{ verdict: LEFT, phone: { permissions: { notifications: 'denied' } } }, /Notifications are off/],
  [{ verdict: LEFT, world: { sites: [{ id: 'yard', emailEnabled: false }] } }, /Email is off/],
])('when a notice does not come, the sentence says why (%#)', (state, reason) => {
  expect(progress(state).sentence).toMatch(reason);
});
