import { groupBy } from '../lists.js';
import { registerValuesSchema } from '../schemas/imports.js';
import { fieldsByHeader, REGISTER_FIELDS } from './columns.js';
import { assetRowsOf } from './register.js';
import { readTagList } from './tagLists.js';

const NOTHING = /^(?:[-–—?]+|#?n[/.]?a\.?|none|null|unknown|tb[acd])$/i;
// Taken for a serial number, one of these would make two tools the same asset.
const NO_SERIAL =
  /^(?:0+|x+|\.+|nil|nsn|missing|various|illegible|unreadable|not? [a-z /.#]+|ohne|keine|unbekannt|k\. ?a\.)$/i;
const FAILED_FORMULA =
  /^#(?:N\/[AD]|NV|[¡¿]?(?:REF|VALUE|NAME|NUM|DIV\/0|BEZUG|WERT|VALEUR|VALOR|NOM|NOMBRE)[!?])$/;
const TOTALS = /^(?:(?:grand |sub[ -]?)?totals?|summe|gesamt)(?::.*)?$/i;
const ROUNDED = /^\d(?:[.,]\d+)?e\+\d+$/i;
const SHOWN_CHARACTERS = 40;

const orNothing = (cell) => (NOTHING.test(cell) ? '' : cell);
const quoted = (text) => `“${text.length > SHOWN_CHARACTERS ? `${text.slice(0, SHOWN_CHARACTERS)}…` : text}”`;

/** Undoes number formats that lose no digit: 0x04B0 and 1.200E+03. The schema judges the rest. */
function plainNumber(cell, isHex) {
  const text = orNothing(cell);
  if (text && (isHex || /^0x/i.test(text))) {
    const hex = text.replace(/^(?:0x)?/i, '0x');
    return /^0x[\da-f]{1,4}$/i.test(hex) ? String(Number(hex)) : hex;
  }
  const [, first, rest = '', exponent] = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i.exec(text) ?? [];
  return rest.length === Number(exponent) ? first + rest : text;
}

/** Makes the function that gives a row's text for one field, from all the columns matched to it. */
function cellReader(columns) {
  const columnsByField = groupBy(columns, ({ field }) => field);
  const notes = columnsByField.get('notes') ?? [];
  const needsLabel = ({ header }) => notes.length > 1 && fieldsByHeader(['Name', header])[1] !== 'notes';
  const labels = new Map(notes.filter(needsLabel).map(({ index, header }) => [index, `${header}: `]));
  return (cells, field) =>
    (columnsByField.get(field) ?? [])
      .filter(({ index }) => cells[index] && !FAILED_FORMULA.test(cells[index]))
      .map(({ index }) => (labels.get(index) ?? '') + cells[index])
      .join('\n');
}

function describeIssue({ path: [field, position], message }, given) {
  const text = position === undefined ? given[field] : given[field][position];
  const label = position === undefined ? REGISTER_FIELDS[field].label : 'A tag';
  if (text === undefined) return `${label} is empty. ${message}.`;
  return Array.isArray(text) ? `${message}.` : `${label} is ${quoted(text)}. ${message}.`;
}

function shapeProblem({ cells, top, id, name, serial }) {
  if (cells.length > top.width && cells.slice(top.width).some(Boolean)) {
    return 'It has more cells than the first row. Put quotation marks around text that holds a separator.';
  }
  if (!name) return 'It has no name.';
  // Picket wrote this row, so it is an asset however odd it looks.
  if (id) return null;
  if (ROUNDED.test(serial)) {
    return `A spreadsheet rounded its serial number to ${quoted(serial)}. Format that column as text.`;
  }
  if (top.headers?.every((header, index) => header === cells[index])) return 'It repeats the column names.';
  if (TOTALS.test(name)) return 'It is a row of totals.';
  return /[\p{L}\p{N}]/u.test(name) ? null : 'Its name has no letter or digit.';
}

/**
 * Each row of a register as `{ row, name, id, values }`, or as `{ row, name, reason }` when it cannot be
 * imported. `values` holds only the fields whose cells are filled.
 */
export function readEntries(register, columns) {
  const read = cellReader(columns);
  const hexFields = columns.filter(({ header }) => /hex/i.test(header)).map(({ field }) => field);
  const readNumber = (cells, field) => plainNumber(read(cells, field), hexFields.includes(field));
  const first = register.rows[0].cells;
  const top = { width: first.length, headers: register.hasHeader ? first : null };

  return assetRowsOf(register).map(({ row, cells }) => {
    const id = read(cells, 'id');
    const name = read(cells, 'name');
    const serial = orNothing(read(cells, 'serial')).replace(NO_SERIAL, '');
    const problem = shapeProblem({ cells, top, id, name, serial });
    if (problem) return { row, name, reason: problem };

    const texts = {
      name,
      serial: ROUNDED.test(serial) ? '' : serial,
      notes: read(cells, 'notes'),
      tags: readTagList(orNothing(read(cells, 'tags'))),
      beaconUuid: orNothing(read(cells, 'beaconUuid')),
      beaconMajor: readNumber(cells, 'beaconMajor'),
      beaconMinor: readNumber(cells, 'beaconMinor'),
    };
    const given = Object.fromEntries(Object.entries(texts).filter(([, text]) => text.length > 0));
    const { data: values, error } = registerValuesSchema.safeParse(given);
    if (error) return { row, name, reason: describeIssue(error.issues[0], given) };
    return { row, name: values.name, id, values };
  });
}
