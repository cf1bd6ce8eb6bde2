import { SECOND_MS } from '@picket/core';

const HELD_BACK = {
  cooldown: "The site's cooldown held the alert back.",
  switched_off: 'That alert is switched off for the site.',
  outside_hours: "It is outside the site's alert hours.",
};

/** Why the server has said nothing, as far as the trip and the phone's switches tell. */
function silenceOf(trip, { bluetooth, airplane, foreground, permissions, pace }) {
  if (!bluetooth) return 'Bluetooth is off, so the phone hears no beacon.';
  if (permissions.bluetooth !== 'granted') return 'The app may not use Bluetooth, so it hears no beacon.';
  if (permissions.location !== 'granted') return 'The app has no precise location, so it does not scan.';
  if (!foreground && permissions.backgroundLocation !== 'granted')
    return 'The app may not scan in the background.';
  if (!pace && permissions.backgroundLocation === 'granted')
    return 'The app is not scanning. Its Settings say why.';
  if (airplane) return 'Sightings wait on the phone until airplane mode is off.';
  if (trip.leftUnheard) return 'No phone reported it outside, so to Picket it never left.';
  return 'Waiting for the phone to finish its scan…';
}

function outcomeOf(verdict, { push, mail, site, phone }) {
  if (verdict.heldBack) return HELD_BACK[verdict.heldBack];
  if (!verdict.visible) return 'This person lacks its tag, so only others are told.';
  if (!push && phone.permissions.notifications !== 'granted')
    return 'Notifications are off, so no push shows.';
  if (!mail && site?.emailEnabled === false) return 'Email is off for the site.';
  if (push) return mail ? 'Tap the push, or open the mail.' : 'No mail has reached this mailbox yet.';
  return 'Sending the notices…';
}

const delayAfter = (verdict, notice) => notice && `+${((notice.at - verdict.at) / SECOND_MS).toFixed(1)} s`;

/** How far a trip has got: its four `steps`, each `{ label, done, note }`, and a `sentence` about it. */
export function progressOf({ trip, carriedKey, world, mails, pushes }, phone) {
  const verdict = trip?.verdict;
  const isAbout = (text) => verdict?.noticeIds?.some((id) => text.includes(id));
  const push = pushes.find(({ data }) => isAbout(JSON.stringify(data)));
  const mail = mails.find(({ text }) => isAbout(text));

  function sentence() {
    if (verdict) {
      const site = world.sites.find(({ id }) => id === verdict.siteId);
      const news = `${verdict.type === 'left' ? 'Left' : 'Returned to'} ${verdict.siteName}.`;
      return `${news} ${outcomeOf(verdict, { push, mail, site, phone })}`;
    }
    if (!trip) return null;
    if (carriedKey) return 'On the way, with the phone beside it…';
    return trip.expected ? silenceOf(trip, phone) : 'It crossed no boundary, so nobody is told.';
  }

  return {
    sentence: sentence(),
    steps: [
      { label: 'Moved', done: Boolean(verdict || (trip?.expected && !carriedKey)) },
      { label: 'Noticed', done: Boolean(verdict) },
      { label: 'Push', done: Boolean(push), note: delayAfter(verdict, push) },
      { label: 'Mail', done: Boolean(mail), note: delayAfter(verdict, mail) },
    ],
  };
}
