import Papa from 'papaparse';

const LATITUDE = /(?:\b|_)(?:lat|latitude|northing|y|ycoord)(?![a-z])/;
const LONGITUDE = /(?:\b|_)(?:lng|lon|long|longitude|easting|x|xcoord)(?![a-z])/;
const IN_DEGREES = /lat|lng|lon/;
const CORNER_NUMBER = /^[a-z #]{0,10}(\d{1,3})(?:[.):]?\s|[,;])\s*/;

export const isHeading = (line) => LATITUDE.test(line) && LONGITUDE.test(line);

/** A table's line as just its two angles, labelled as the heading says, without names or heights. */
export function underHeading(heading, line) {
  const delimiter = ['\t', ';'].find((each) => heading.includes(each)) ?? ',';
  const [headers, cells] = [heading, line].map((text) => Papa.parse(text, { delimiter }).data[0] ?? []);
  const [lat, lng] = [LATITUDE, LONGITUDE].map((axis) => columnOf(headers, axis));
  if (lat !== lng && cells.length === headers.length) return `lat ${cells[lat]}; lng ${cells[lng]}`;
  return heading.search(LONGITUDE) < heading.search(LATITUDE) ? `lng ${line}` : line.replaceAll('[', '');
}

/** A survey may list grid metres beside degrees, so Latitude and Longitude come before their other names. */
function columnOf(headers, axis) {
  const named = headers.filter((header) => axis.test(header));
  return headers.indexOf(named.find((header) => IN_DEGREES.test(header)) ?? named[0]);
}

/** The lines of a list numbered 1, 2, 3 or P1, P2, P3 without those numbers; other lines as they are. */
export function withoutNumbering(lines) {
  const numbers = lines.map((line) => Number(CORNER_NUMBER.exec(line)?.[1]));
  const counts = lines.length > 2 && numbers.every((number, i) => number === numbers[0] + i);
  return counts ? lines.map((line) => line.replace(CORNER_NUMBER, '')) : lines;
}
