import { parse, v5 } from 'uuid';
import { beaconKeyOf } from '../beacons/identity.js';
import { groupBy } from '../lists.js';
import { indexByBeacon } from './assetsByBeacon.js';

// Part of the stored format: with another, a file imported before would no longer be recognized.
const ID_NAMESPACE = parse('7c1f0d52-3b7e-4c59-9a46-5d2e8b61f0a3');
// Every site's own list has a number 12, so such a number alone does not say which asset is meant.
const RUNNING_NUMBER = /^\d{1,4}$/;

const textKey = (text) => (text ?? '').normalize('NFC').toLowerCase();

/** Spreadsheets drop the zeros at the start of a number. */
export const withoutLeadingZeros = (serial) => serial.replace(/^0+(?=\d+$)/, '');

function marksOf(id, values) {
  return {
    id,
    name: textKey(values.name),
    serial: withoutLeadingZeros(textKey(values.serial)),
    notes: textKey(values.notes),
    beacon: beaconKeyOf(values),
  };
}

const serialsAgree = (row, asset) => !row.serial || !asset.serial || row.serial === asset.serial;

/** The ways in which a row can be an asset, from the surest. Each gives a key, or none where it does not apply. */
function sureWays(rows, assets) {
  const bySerial = [rows, assets].map((list) => groupBy(list, ({ serial }) => serial));
  const identifies = (serial) =>
    !RUNNING_NUMBER.test(serial) && bySerial.every((groups) => groups.get(serial)?.length === 1);
  return [
    { keyOf: ({ id, name }) => id && `${id}\n${name}` },
    { keyOf: ({ id }) => id },
    { keyOf: ({ name, beacon }) => beacon && `${name}\n${beacon}`, accepts: serialsAgree },
    { keyOf: ({ name, serial }) => serial && `${name}\n${serial}` },
    { keyOf: ({ serial }) => identifies(serial) && serial },
  ];
}

// Serial numbers and beacons that are equal have matched already, so here each may be on one side only.
// That is said in the keys: comparing pairs would take a minute for ten thousand pallets of one name.
const WAYS_BY_NAME = [
  ({ name, serial, tags, notes }) => !serial && `${name}\n${tags}\n${notes}`,
  ({ name, serial }) => !serial && name,
  ({ name, serial }, isRow) => `${name}\n${Boolean(serial) === isRow}`,
]
  .flatMap((keyOf) => [
    (marks, isRow) => (isRow ? marks.beacon : !marks.beacon) && keyOf(marks, isRow),
    (marks, isRow) => !(isRow && marks.beacon) && keyOf(marks, isRow),
  ])
  .map((keyOf) => ({ keyOf, byNameAlone: true }));

function pairUp(rows, unpaired, { keyOf, accepts = () => true, byNameAlone = false }) {
  const rowsByKey = groupBy(rows, (row) => (!row.match && keyOf(row, true)) || null);
  rowsByKey.delete(null);
  if (rowsByKey.size === 0) return;
  for (const queue of rowsByKey.values()) queue.reverse();
  for (const marks of [...unpaired.values()]) {
    const queue = rowsByKey.get(keyOf(marks, false));
    if (!queue?.length || !accepts(queue.at(-1), marks)) continue;
    queue.pop().match = { asset: marks.asset, byNameAlone };
    unpaired.delete(marks.id);
  }
}

/** A new asset's id depends only on its row and on how many rows before it are the same. */
function originMatcher(takenIds, unpaired) {
  const twinsSoFar = new Map();
  return function matchByOrigin({ name, serial, beacon }) {
    const origin = `${name}\n${serial}\n${beacon}`;
    for (;;) {
      twinsSoFar.set(origin, (twinsSoFar.get(origin) ?? 0) + 1);
      const id = v5(`${origin}\n${twinsSoFar.get(origin)}`, ID_NAMESPACE);
      if (!takenIds.has(id)) return { newId: id };
      if (unpaired.has(id)) return { editedAsset: unpaired.get(id).asset, byNameAlone: !serial && !beacon };
    }
  };
}

/**
 * Pairs a register's entries with the assets that they describe, each at most once. Gives, in the entries'
 * order, `{ asset }`, or `{ newId }` for a new one, or `{ editedAsset }` for a row that made an asset which
 * has since been edited beyond recognition. `byNameAlone` marks a match that only `trustNames` allows.
 */
export function matchEntries(entries, assets, { tagsKeyOf, trustNames }) {
  const rows = entries.map(({ id, values }) => ({ ...marksOf(id, values), tags: tagsKeyOf(values) }));
  const stored = assets.map((asset) => ({ ...marksOf(asset.id, asset), tags: tagsKeyOf(asset), asset }));
  const unpaired = new Map(stored.map((marks) => [marks.id, marks]));
  const matchByOrigin = originMatcher(new Set(unpaired.keys()), trustNames ? unpaired : new Map());

  for (const way of sureWays(rows, stored)) pairUp(rows, unpaired, way);
  // A row that carries another asset's beacon will be skipped, and must not use up a namesake.
  const linked = indexByBeacon(assets);
  const nameable = trustNames ? rows.filter(({ beacon }) => !linked.has(beacon)) : [];
  for (const way of WAYS_BY_NAME) pairUp(nameable, unpaired, way);
  return rows.map((row) => row.match ?? matchByOrigin(row));
}

/** What a row may share with no other, each with the words for it. Twins with no serial number are fine. */
function uniqueMarksOf({ id, values }) {
  const { name, serial, beacon } = marksOf(id, values);
  return [
    serial && [`${id}\n${name}\n${serial}`, 'name and serial number'],
    beacon && [beacon, 'beacon'],
  ].filter(Boolean);
}

/** Gives a `reason` to each entry that repeats an earlier one, before it can be matched to another's asset. */
export function withRepeatsRefused(entries) {
  const firstRows = new Map();
  return entries.map((entry) => {
    const { row, name } = entry;
    const marks = entry.values ? uniqueMarksOf(entry) : [];
    const [repeated, what] = marks.find(([mark]) => firstRows.has(mark)) ?? [];
    if (repeated) return { row, name, reason: `Row ${firstRows.get(repeated)} has the same ${what}.` };
    for (const [mark] of marks) firstRows.set(mark, row);
    return entry;
  });
}
