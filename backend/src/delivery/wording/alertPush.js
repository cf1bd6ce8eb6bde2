import { nameSome } from '@picket/core';
import { oneLine } from './oneLine.js';

/** What, where and when, as one sentence. */
function sentenceOf({ headline, reminder, at, since, lastSeenThereAt, heldUntilAlertHours, times }) {
  if (reminder) return `${headline}, as of ${times.full(at)}.`;
  const when = since ? `between ${times.full(since)} and ${times.full(at)}` : times.inSentence(at);
  if (heldUntilAlertHours) return `${headline} ${when}, and had not returned when alert hours began.`;
  if (lastSeenThereAt)
    return `${headline}: seen outside ${when}, last seen there ${times.inSentence(lastSeenThereAt)}.`;
  return `${headline} ${when}.`;
}

export function alertPush(notice) {
  const { id, label, headline, trips, target } = notice;
  const names = trips.map(({ name }) => name);
  const roll = names.every((name) => headline.includes(name)) ? '' : ` ${nameSome(names)}.`;
  return { id, title: label, message: oneLine(`${sentenceOf(notice)}${roll}`), data: target };
}
