import { normalizeUuid } from '../beacons/identity.js';
import { foldText } from '../text.js';

/**
 * What a column of a register can be. `label` is the header that Picket exports, and `aliases` are the
 * headers that other registers use, likeliest first. A field that `merges` can take several columns.
 */
export const REGISTER_FIELDS = {
  name: {
    label: 'Name',
    aliases: `asset name, item name, tool name, equipment name, name, entry name, product name, device name,
      title, asset, tool, equipment, item, product, device, bezeichnung, gerät, werkzeug, nom, désignation,
      nombre, nome, naam, description, item description, asset description, model`,
  },
  serial: {
    label: 'Serial number',
    aliases: `serial number, serial, s/n, seriennummer, serien number, numéro de série, n de série,
      número de serie, serienummer, asset tag, asset number, asset id, inventory number, inventarnummer,
      tool number, tool id, equipment number, equipment id, item number, tag number, barcode, barcode/qr1 data`,
  },
  tags: {
    label: 'Tags',
    merges: true,
    aliases: `tags, tag, labels, groups, group, category, categories, department, team, kategorie, gruppe,
      abteilung, catégorie, categoría`,
  },
  notes: {
    label: 'Notes',
    merges: true,
    aliases: `notes, note, comments, comment, remarks, description, item description, asset description,
      notizen, bemerkung, bemerkungen, beschreibung, remarques, notas`,
  },
  beaconUuid: { label: 'Beacon UUID', aliases: 'beacon uuid, ibeacon uuid, proximity uuid, proximity, uuid' },
  beaconMajor: { label: 'Major', aliases: 'major, beacon major, ibeacon major, major id, major number' },
  beaconMinor: { label: 'Minor', aliases: 'minor, beacon minor, ibeacon minor, minor id, minor number' },
  id: { label: 'Picket ID', aliases: 'picket id' },
};

export const BEACON_FIELDS = ['beaconUuid', 'beaconMajor', 'beaconMinor'];

const LONGEST_HEADER = 100;
// Shelf wraps a custom field's header as "cf: Serial number,type:text". Templates add "(required)".
const HEADER_DECORATION = /^cf:|,\s*type:.*$|\(.*\)|[ _](?:hex|dec)$/g;
const NUMBER_SIGN = /#|\b(?:no|nr|num)\b/g;

const headerKey = (header) =>
  foldText(header.slice(0, LONGEST_HEADER))
    .replace(HEADER_DECORATION, '')
    .replaceAll('_', ' ')
    .replace(NUMBER_SIGN, 'number')
    .replace(/[\s!-/:-@°º]/g, '');

const ALIAS_KEYS = Object.entries(REGISTER_FIELDS).map(([field, { aliases }]) => [
  field,
  aliases.split(',').map(headerKey),
]);

const holdsWords = (cells) => cells.filter((cell) => /\p{L}/u.test(cell)).length > cells.length / 2;
const holdsCodes = (cells) =>
  cells.length > 2 && new Set(cells).size === cells.length && cells.every((cell) => /^\S*\d$/.test(cell));

/**
 * The field of each column by its header, or null. Each field takes its one likeliest column.
 * `cellsOf(column)` settles headers with two meanings: "Item" may count lines, and "Tag" may be a sticker.
 */
export function fieldsByHeader(headers, cellsOf = () => []) {
  const keys = headers
    .map(headerKey)
    .map((key, column) => (key === 'tag' && holdsCodes(cellsOf(column)) ? headerKey('tag number') : key));
  const holdsNames = (column) => keys[column].endsWith('name') || holdsWords(cellsOf(column));
  const fields = headers.map(() => null);
  for (const [field, aliases] of ALIAS_KEYS) {
    const free = aliases.map((alias) => keys.indexOf(alias)).filter((at) => at >= 0 && !fields[at]);
    const column = free.find((at) => field !== 'name' || holdsNames(at)) ?? free[0];
    if (column !== undefined) fields[column] = field;
  }
  // With no major or minor beside it, a plain "UUID" is the other register's own record id.
  const hasNumbers = fields.includes('beaconMajor') || fields.includes('beaconMinor');
  return fields.map((field, column) => (keys[column] === 'uuid' && !hasNumbers ? null : field));
}

export const uuidColumnOf = (cells) => cells.findIndex((cell) => normalizeUuid(cell));

/** The fields of a file with no header: major and minor follow the UUID, and the first word is the name. */
export function fieldsByContent(cells) {
  const uuidColumn = uuidColumnOf(cells);
  const fields = cells.map((_, column) => (uuidColumn >= 0 && BEACON_FIELDS[column - uuidColumn]) || null);
  const nameColumn = cells.findIndex((cell, column) => !fields[column] && /\p{L}/u.test(cell));
  return fields.map((field, column) => (column === nameColumn ? 'name' : field));
}

/** Gives one column a field, or null to leave it out, and takes that field from the column that had it. */
export function assignColumn(columns, index, field) {
  return columns.map((column) => {
    if (column.index === index) return { ...column, field };
    const displaced = field && column.field === field && !REGISTER_FIELDS[field].merges;
    return displaced ? { ...column, field: null } : column;
  });
}

/** Why these columns cannot be imported as they are matched, or null. */
export function columnsProblem(columns) {
  const has = (field) => columns.some((column) => column.field === field);
  if (columns.every(({ field }) => !field)) {
    return "No column is recognized. Choose the one that holds each asset's name, and check that the first row is not an asset.";
  }
  if (!has('name')) return "Choose the column that holds each asset's name.";
  const absent = BEACON_FIELDS.filter((field) => !has(field));
  if (absent.length === 0 || absent.length === BEACON_FIELDS.length) return null;
  const labels = absent.map((field) => REGISTER_FIELDS[field].label).join(' and ');
  return `A beacon needs a UUID, a major and a minor. Choose a column for ${labels}, or leave all three out.`;
}
