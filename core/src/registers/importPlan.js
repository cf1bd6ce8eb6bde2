import { beaconKeyOf } from '../beacons/identity.js';
import { LIMITS } from '../limits.js';
import { unique } from '../lists.js';
import { tagNameKey } from '../schemas/tags.js';
import { formatNumber } from '../text.js';
import { indexByBeacon } from './assetsByBeacon.js';
import { BEACON_FIELDS, REGISTER_FIELDS } from './columns.js';
import { plainText } from './csv.js';
import { matchEntries, withoutLeadingZeros, withRepeatsRefused } from './matching.js';
import { tagNamesOf } from './tagLists.js';

export const beaconTakenReason = (holder) => `Its beacon is already linked to “${holder}”.`;

const keyOfTags = (names) => unique(names.map(tagNameKey)).sort().join('\n');
const describeBeacon = ({ beaconUuid, beaconMajor, beaconMinor }) =>
  beaconUuid ? `Major ${beaconMajor} · Minor ${beaconMinor} · ${beaconUuid}` : '';

const textAspect = (field, same = (given, stored) => given === stored) => ({
  label: REGISTER_FIELDS[field].label,
  fields: [field],
  same: (given, stored) => same(given[field], plainText(stored[field] ?? '')),
  show: (record) => record[field] ?? '',
});

/** A spreadsheet keeps 15 digits of a number, and writes zeros for the rest. */
const asSpreadsheetNumber = (serial) =>
  withoutLeadingZeros(serial).replace(/^\d{16,}$/, (digits) =>
    digits.slice(0, 15).padEnd(digits.length, '0'),
  );

/** What an import can change on an asset. */
const ASPECTS = [
  textAspect('name'),
  textAspect('serial', (given, stored) =>
    [stored, withoutLeadingZeros(stored), asSpreadsheetNumber(stored)].includes(given),
  ),
  {
    label: 'Tags',
    fields: ['tags'],
    same: (given, stored) => keyOfTags(given.tags) === keyOfTags(stored.tags),
    show: ({ tags }) => tags.join(', '),
  },
  textAspect('notes'),
  {
    label: 'Beacon',
    fields: BEACON_FIELDS,
    same: (given, stored) => beaconKeyOf(given) === beaconKeyOf(stored),
    show: describeBeacon,
  },
];

/** Only what differs is sent, so an empty cell erases nothing and a colleague's other edits stand. */
function compare(given, stored) {
  const changed = ASPECTS.filter(({ fields, same }) => fields[0] in given && !same(given, stored));
  return {
    values: Object.fromEntries(changed.flatMap(({ fields }) => fields.map((field) => [field, given[field]]))),
    changes: changed.map(({ label, show }) => ({ label, from: show(stored), to: show(given) })),
  };
}

function newTagsOf(rows, tags) {
  const known = new Set(tags.items.map(({ name }) => tagNameKey(name)));
  return unique(rows.flatMap(({ values }) => values.tags ?? [])).filter(
    (name) => !known.has(tagNameKey(name)) && known.add(tagNameKey(name)),
  );
}

function tagLimitProblem(newTags, tags) {
  if (tags.items.length + newTags.length <= LIMITS.tagsPerOrganization) return null;
  return `This would create ${formatNumber(newTags.length)} tags, and an organization can have ${formatNumber(LIMITS.tagsPerOrganization)}. Check which column holds the tags.`;
}

/**
 * What importing these entries would do to an organization's `assets` and `tags`, each `{ items, byId }`.
 * Every entry is in one of `added`, `changed`, `unchanged` and `skipped`. `writes` are the first two together,
 * in the file's order. Without `trustNames`, a row that shares only its name with an asset is a new one.
 */
export function planImport(entries, { assets, tags, trustNames = true }) {
  const checked = withRepeatsRefused(entries);
  const readable = checked.filter(({ values }) => values);
  const namesOf = (record) => (record.tagIds ? tagNamesOf(record, tags.byId) : (record.tags ?? []));
  const tagsKeyOf = (record) => keyOfTags(namesOf(record));
  const matches = matchEntries(readable, assets.items, { tagsKeyOf, trustNames });
  const beaconHolders = indexByBeacon(assets.items);

  function refusalOf({ id, values }, { asset, editedAsset }) {
    if (!asset && assets.byId.has(id)) {
      return 'Another row has the same Picket ID. Empty that cell to add this row as a new asset.';
    }
    if (editedAsset)
      return `It was imported before, and has since been edited. It is now “${editedAsset.name}”.`;
    const holder = values.beaconUuid && beaconHolders.get(beaconKeyOf(values));
    return holder && holder !== asset ? beaconTakenReason(holder.name) : null;
  }

  const writes = [];
  const unchanged = [];
  const skipped = checked.filter(({ reason }) => reason);
  readable.forEach((entry, index) => {
    const { row, name, values } = entry;
    const { asset, newId } = matches[index];
    const reason = refusalOf(entry, matches[index]);
    if (reason) return skipped.push({ row, name, reason });

    const difference = asset ? compare(values, { ...asset, tags: namesOf(asset) }) : { values };
    if (difference.changes?.length === 0) return unchanged.push({ row, name });
    if (asset && difference.values.beaconUuid) beaconHolders.delete(beaconKeyOf(asset));
    writes.push({ row, name, id: asset?.id ?? newId, isNew: !asset, ...difference });
  });

  const newTags = newTagsOf(writes, tags);
  return {
    writes,
    added: writes.filter(({ isNew }) => isNew),
    changed: writes.filter(({ isNew }) => !isNew),
    unchanged,
    skipped: skipped.sort((a, b) => a.row - b.row),
    newTags,
    matchedByName: matches.filter(({ byNameAlone }) => byNameAlone).length,
    problem: tagLimitProblem(newTags, tags),
  };
}
