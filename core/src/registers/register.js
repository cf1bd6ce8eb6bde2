import { LIMITS } from '../limits.js';
import { formatNumber } from '../text.js';
import { fieldsByContent, fieldsByHeader, uuidColumnOf } from './columns.js';
import { plainText, readCsv } from './csv.js';

// Commas come last, to lose a tie: they are the likeliest to be part of the text.
const DELIMITERS = ['\t', ';', '|', ','];
const OPENING = { rows: 40, characters: 100_000 };
const MAX_COLUMNS = 200;
const SAMPLES_SHOWN = 3;
const WORKBOOK = /\.(xls[xmb]?|ods|numbers)$/i;
const HOW_TO_SAVE = 'In your spreadsheet, choose Save As or Export, pick “CSV UTF-8”, and import that file.';

/** A file that cannot be imported at all. The message is written for the user. */
export class RegisterError extends Error {}

/** Refuses a file by its name and size, before any of it is read. */
export function checkRegisterFile({ name, size }) {
  if (WORKBOOK.test(name)) throw new RegisterError(`This is a workbook, not a CSV file. ${HOW_TO_SAVE}`);
  if (size > LIMITS.importBytes) {
    throw new RegisterError(
      `This file is over ${LIMITS.importBytes / 1e6} MB. Split it and import each part.`,
    );
  }
}

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new RegisterError(`This file is not UTF-8 text, so names would be garbled. ${HOW_TO_SAVE}`, {
      cause,
    });
  }
}

const countFilled = (values) => values.filter(Boolean).length;
const indexOfMost = (numbers) => numbers.indexOf(Math.max(...numbers));

/** A line of a title block, such as "Name:, Ann, Department:, Plant", whose labels look like headers. */
function isFormLine(cells) {
  const filled = cells.filter(Boolean);
  return filled.length > 1 && filled.every((cell, at) => cell.endsWith(':') === (at % 2 === 0));
}

/** Where the table starts, below any title: at the row that names most fields, or else the first full one. */
function findTop(rows) {
  const opening = rows
    .slice(0, OPENING.rows)
    .map(({ cells }) => (isFormLine(cells) ? [] : cells.slice(0, MAX_COLUMNS)));
  const named = opening.map((cells) => countFilled(fieldsByHeader(cells)));
  const filled = opening.map(countFilled);
  const widest = Math.max(...filled);
  // One known word proves little: "Equipment" is as likely a title or a category as a header.
  if (Math.max(...named) > 1) return { at: indexOfMost(named), named: Math.max(...named) };
  const at =
    widest > 1 ? filled.findIndex((count) => count > 1) : Math.max(named.slice(0, 2).lastIndexOf(1), 0);
  return { at, named: named[at] };
}

/** How much like a table the text is when cut at this delimiter: known headers first, then even rows. */
function tableLikeness(text, delimiter) {
  const { rows } = readCsv(text.slice(0, OPENING.characters), delimiter, OPENING.rows);
  if (rows.length === 0) return 0;
  const { at, named } = findTop(rows);
  const table = rows.slice(at);
  const { cells } = table[0];
  const evenness = table.filter((row) => row.cells.length === cells.length).length / rows.length;
  const known = named + (uuidColumnOf(cells) >= 0 ? 1 : 0);
  return known * 2 + evenness * (cells.length > 1 ? 2 : 1);
}

/**
 * Reads a CSV file's bytes as `{ rows, titleRows, hasHeader }`. `rows` start at the table's first row, and
 * `titleRows` stand above it. Throws a RegisterError for a file that cannot be imported.
 */
export function readRegister(bytes) {
  const text = plainText(decode(bytes)).trimEnd();
  const delimiter = DELIMITERS[indexOfMost(DELIMITERS.map((candidate) => tableLikeness(text, candidate)))];
  const { rows, brokenRow } = readCsv(text, delimiter, OPENING.rows + LIMITS.importRows + 1);
  if (brokenRow) {
    throw new RegisterError(
      `Row ${formatNumber(brokenRow)} has a quotation mark (") that is out of place or never closed. Mend it and choose the file again.`,
    );
  }
  if (rows.length === 0) throw new RegisterError('This file is empty.');

  const { at } = findTop(rows);
  const hasHeader = uuidColumnOf(rows[at].cells) < 0;
  const assetRows = rows.length - at - (hasHeader ? 1 : 0);
  if (assetRows === 0) throw new RegisterError('This file has column names but no assets below them.');
  if (assetRows > LIMITS.importRows) {
    throw new RegisterError(
      `This file has more than ${formatNumber(LIMITS.importRows)} rows. Split it and import each part.`,
    );
  }
  if (rows[at].cells.slice(MAX_COLUMNS).some(Boolean)) {
    throw new RegisterError(
      `This file has more than ${MAX_COLUMNS} columns. Delete those that you do not need.`,
    );
  }
  return { rows: rows.slice(at), titleRows: rows.slice(0, at), hasHeader };
}

export const assetRowsOf = ({ rows, hasHeader }) => (hasHeader ? rows.slice(1) : rows);

function samplesOf(rows, index) {
  const samples = new Set();
  for (const { cells } of rows) {
    if (cells[index]) samples.add(cells[index]);
    if (samples.size === SAMPLES_SHOWN) break;
  }
  return [...samples];
}

/** A register's columns as `{ index, header, samples, field }`, each matched to its likeliest field. */
export function matchColumns(register) {
  const top = register.rows[0].cells.slice(0, MAX_COLUMNS);
  const rows = assetRowsOf(register);
  const cellsOf = (index) => rows.slice(0, OPENING.rows).flatMap(({ cells }) => cells[index] || []);
  const fields = register.hasHeader ? fieldsByHeader(top, cellsOf) : fieldsByContent(top);
  return top
    .map((cell, index) => ({
      index,
      header: (register.hasHeader && cell) || `Column ${index + 1}`,
      samples: samplesOf(rows, index),
      field: fields[index],
    }))
    .filter(({ samples, field }) => field || samples.length > 0);
}
