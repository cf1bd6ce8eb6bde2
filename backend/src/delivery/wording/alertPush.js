import { nameSome } from '@picket/core';
import { sentenceOf } from './notice.js';
import { oneLine } from './oneLine.js';

export function alertPush(notice) {
  const { id, label, trips, target } = notice;
  const names = trips.length > 1 ? ` ${nameSome(trips.map(({ name }) => name))}.` : '';
  return { id, title: label, message: oneLine(`${sentenceOf(notice)}${names}`), data: target };
}
