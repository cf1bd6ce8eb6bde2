import { LIMITS } from '../limits.js';
import { isHeading, underHeading, withoutNumbering } from './coordinateLists.js';
import { BOUNDARY_PROBLEMS } from './problems.js';

const MOST_CHARACTERS = 20_000;
const LAST_MAPPED_LATITUDE = 85;

const UNREADABLE = 'Enter a latitude and a longitude, such as 41.8781, -87.6298';
const AXES = { n: 'lat', s: 'lat', e: 'lng', w: 'lng' };
const UNITS = { '°': 'D', "'": 'm' };
const TOKEN = /([+-] ?)?(\d+(?:\.\d+)?|\.\d+) ?([°'])?|[a-z]+|[,;/|]/g;
const HALF = /^L?(H[nDS][nm]{0,2}|[nDS][nm]{0,2}H?),*$/;

// A dropped pin comes before the middle of the view, which a link also holds.
const PAIRS_IN_LINKS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /\b(?:(?:q|query|ll|coordinate)=|(?:search|place)\/(?=-?\d+\.))(-?[\d.]+)(?:,|%2c)(?:\+|%20)?(-?[\d.]+)/,
  /(?:@|^geo:|\b(?:center|cp)=)(-?[\d.]+)(?:[,~]|%2c|%7e)(-?[\d.]+)/,
  /map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

const AMBIGUITIES = [
  [/[\d°'"] +[-–—] +\d/, 'Put a comma between the two numbers, and any minus sign right before its number'],
  [/[\d°'"″] ?o$/, 'O is east in some languages and west in others. Write E or W'],
  [
    /^\[[^a-z]*$/,
    'Numbers in square brackets come in either order. Put “lng, lat” or “lat, lng” on a line above them',
  ],
];

/** Kinds: D degrees, m minutes, S a signed number, n any other, H a hemisphere, L a label, and a comma. */
function readToken([text, sign, digits, unit]) {
  if (digits) return { kind: UNITS[unit] ?? (sign ? 'S' : 'n'), digits, negative: sign?.[0] === '-' };
  if (/^(n|north|s|south|e|east|w|west)$/.test(text)) {
    return { kind: 'H', axis: AXES[text[0]], negative: 'sw'.includes(text[0]) };
  }
  if (/^lat(itude)?$/.test(text)) return { kind: 'L', axis: 'lat' };
  if (/^(lng|lon|long|longitude)$/.test(text)) return { kind: 'L', axis: 'lng' };
  return { kind: /[a-z]/.test(text) ? '?' : ',' };
}

function tokensOf(line) {
  const plain = line
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\b(\d{1,3})-(\d\d)-(?=\d\d)/g, '$1 $2 ')
    .replace(/[º˚]|deg(rees)?/g, '°')
    .replace(/[’′´]/g, "'");
  const pointed = /\.\d/.test(plain) ? plain : plain.replace(/(\d),(\d+)/g, '$1.$2');
  return [...pointed.matchAll(TOKEN)].map(readToken);
}

/** One angle, as degrees with optional minutes and seconds, or null. */
function readAngle(tokens) {
  const kinds = tokens.map(({ kind }) => kind).join('');
  if (!HALF.test(kinds)) return null;
  const parts = tokens.filter(({ digits }) => digits).map(({ digits }) => digits);
  const axes = tokens.map(({ axis }) => axis).filter(Boolean);
  const signed = tokens.some(({ digits, negative }) => digits && negative);
  const hemisphere = tokens.find(({ kind }) => kind === 'H');
  const contradicts = axes.some((axis) => axis !== axes[0]) || (signed && hemisphere?.negative === false);
  const malformed = parts.some(
    (part, i) => (i > 0 && part > 60) || (i < parts.length - 1 && part.includes('.')),
  );
  if (contradicts || malformed) return null;

  const degrees = parts.reduce((sum, part, i) => sum + part / 60 ** i, 0);
  return {
    value: signed || hemisphere?.negative ? 0 - degrees : degrees,
    axis: axes[0],
    partCount: parts.length,
    marked: /[DH]/.test(kinds),
    hasDegreeSign: kinds.includes('D'),
  };
}

/** Every way to cut the tokens into two angles written alike: "1 41.8N 87.6W" and "41 52.5 N" have none. */
function readings(tokens) {
  return tokens
    .map((_, cut) => [readAngle(tokens.slice(0, cut)), readAngle(tokens.slice(cut))])
    .filter(([a, b]) => a && b && a.marked === b.marked)
    .filter(([a, b]) => a.partCount === b.partCount || (a.hasDegreeSign && b.hasDegreeSign));
}

function readPoint(line) {
  if (/https?:\/\/|^geo:/.test(line)) {
    const pair = PAIRS_IN_LINKS.map((pattern) => pattern.exec(line)).find(Boolean);
    if (pair) return readPoint(`${pair[1]}; ${pair[2]}`);
    return { problem: 'That link holds no coordinates. Open it and copy the two numbers' };
  }
  const [, ambiguity] = AMBIGUITIES.find(([pattern]) => pattern.test(line)) ?? [];
  if (ambiguity) return { problem: ambiguity };
  const tokens = tokensOf(line);
  const found = tokens.length <= 16 ? readings(tokens) : [];
  if (found.length !== 1) return { problem: UNREADABLE };

  const [[first, second]] = found;
  if (first.axis && first.axis === second.axis)
    return { problem: 'Give one latitude (N or S) and one longitude (E or W)' };
  const [lat, lng] = first.axis === 'lng' || second.axis === 'lat' ? [second, first] : [first, second];
  if (Math.abs(lat.value) > LAST_MAPPED_LATITUDE)
    return { problem: 'Latitude comes first, and runs from -85 to 85' };
  if (Math.abs(lng.value) > 180) return { problem: 'Longitude runs from -180 to 180' };
  return { point: { lat: lat.value, lng: lng.value } };
}

function readLines(lines, heading) {
  const read = (line) => readPoint(heading ? underHeading(heading, line) : line);
  const results = lines.map(read);
  return results.some(({ point }) => point) ? results : withoutNumbering(lines).map(read);
}

/** Words, perhaps with a plot number or a year, and nothing like an angle. */
const isTitle = (line) =>
  !/°|\d[.,]\d|\d ?[ns][ ,]+\d|:\/\//.test(line) && tokensOf(line).some(({ kind }) => kind === '?');

/** Reads positions as people type or paste them, one a line. Gives `{ points }` or `{ problem }`. */
export function parseCoordinates(text) {
  const tooMany = { problem: BOUNDARY_PROBLEMS.tooMany };
  if (text.length > MOST_CHARACTERS) return tooMany;
  const all = text
    .toLowerCase()
    .split(/\r\n?|\n/)
    .map((line, i) => ({ line: line.trim(), number: i + 1 }));
  const start = all.findIndex(({ line }) => /\d/.test(line) && !isTitle(line));
  const lines = all.filter(({ line }, i) => i >= start && /\d/.test(line));
  if (lines.length === 0) return { problem: UNREADABLE };
  // A ring may repeat its first point at the end.
  if (lines.length > LIMITS.corners.max + 1) return tooMany;

  const headings = all.filter(({ line, number }) => number < lines[0].number && isHeading(line));
  const results = readLines(
    lines.map(({ line }) => line),
    headings.at(-1)?.line,
  );
  const failed = results.findIndex(({ problem }) => problem);
  if (failed < 0) return { points: results.map(({ point }) => point) };
  if (lines.length === 1) return results[0];

  // A latitude on one line and its longitude on the next.
  const joined = lines.length === 2 && readPoint(`${lines[0].line}; ${lines[1].line}`);
  if (joined.point) return { points: [joined.point] };
  return { problem: `Line ${lines[failed].number}: ${results[failed].problem}` };
}
