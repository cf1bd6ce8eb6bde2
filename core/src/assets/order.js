import { perRecord } from '../perRecord.js';
import { foldText } from '../text.js';
import { statusAt } from '../tracking/index.js';

const MOST_URGENT_FIRST = ['off_site', 'unknown', 'on_site'];
const NUMBER_WIDTH = 16;

// Padding puts "Drill 2" before "Drill 10" without Intl.Collator, which on a phone is a native call a pair.
const nameKeyOf = perRecord(
  ({ id, name }) =>
    `${foldText(name).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'))}\0${id}`,
);

const RANKS = {
  lastSeen: (asset) => -(asset.lastSeenAt ?? 0),
  status: (asset, now) => (asset.missingSince ? -1 : MOST_URGENT_FIRST.indexOf(statusAt(asset, now))),
};

function sortByRank(records, rankOf) {
  return records
    .map((record) => ({ record, rank: rankOf(record), key: nameKeyOf(record) }))
    .sort((a, b) => a.rank - b.rank || Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ record }) => record);
}

/** A sorted copy of any named records. */
export const sortByName = (records) => sortByRank(records, () => 0);

/** A sorted copy, by 'name', 'lastSeen' (newest first) or 'status' (most urgent first). Names break ties. */
export function sortAssets(assets, order, now) {
  return order === 'name' ? sortByName(assets) : sortByRank(assets, (asset) => RANKS[order](asset, now));
}
