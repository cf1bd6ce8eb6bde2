import Papa from 'papaparse';
import { visibleText } from '../text.js';

// A spreadsheet would run the first kind as a formula, and strip or round the digits of the others.
const AT_RISK = String.raw`'*(?:[=+\-@\t\r]|(?:0\d+|\d{12,}|\d+(?:[.,]\d+)?e[+-]?\d+)$)`;
const NEEDS_TEXT_MARK = new RegExp(`^${AT_RISK}`, 'i');
const TEXT_MARK = new RegExp(`^'(?=${AT_RISK})`, 'i');
// How other programs' exports keep a number's leading zeros: ="00123".
const TEXT_FORMULA = /^="([^"]*)"$/;

/**
 * Records as a CSV file that spreadsheets open as UTF-8. Each column is `[header, valueOf(record)]`.
 * Numbers stay numbers, and text stays text.
 */
export function writeCsv(columns, records) {
  const rows = [
    columns.map(([header]) => header),
    ...records.map((record) => columns.map(([, valueOf]) => valueOf(record))),
  ];
  const quotes = (value) => typeof value === 'string' && value !== '';
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { quotes, escapeFormulae: NEEDS_TEXT_MARK })}\r\n`;
}

const cleanCell = (cell) => cell && cell.trim().replace(TEXT_FORMULA, '$1').replace(TEXT_MARK, '');

/** Papa Parse takes a quote as one only at the very start of a cell, and people type a space before it. */
function closeUpQuotes(text, delimiter) {
  return text.replace(new RegExp(`(^|[\n${delimiter}]) *("[^"]*(?:""[^"]*){0,9999}")`, 'g'), '$1$2');
}

/**
 * Up to `maxRows` rows that hold something, each `{ row, cells }`, numbered as a spreadsheet shows them.
 * Reading ends at the first row with a stray quote, `brokenRow`, since it swallows the rows below it.
 */
export function readCsv(text, delimiter, maxRows) {
  const rows = [];
  let row = 0;
  let brokenRow = null;
  Papa.parse(closeUpQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      row += 1;
      const cells = data.map(cleanCell);
      if (errors.length > 0) brokenRow = row;
      else if (cells.some(Boolean)) rows.push({ row, cells });
      if (brokenRow || rows.length === maxRows) parser.abort();
    },
  });
  return { rows, brokenRow };
}

/** Visible text with one kind of line end, one kind of space, and each accent joined to its letter. */
export const plainText = (text) =>
  visibleText(text).replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ').normalize('NFC');
