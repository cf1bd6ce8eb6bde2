import fc from 'fast-check';
import { distanceM, formatCoordinates, parseCoordinates } from '../src/index.js';

const read = (text) => {
  const { points, problem } = parseCoordinates(text);
  return problem ?? points.map(formatCoordinates).join(' | ');
};

test.each([
  '41.875, -87.625',
  '41.875,-87.625',
  '  41.875   -87.625 \n',
  '41.875\t-87.625',
  '(41.875; −87.625)',
  '+41.875/-087.625',
  '41,875 -87,625',
  '41,875, -87,625',
  '"41,875";"-87,625"',
  '41.875° N, 87.625° W',
  '41,875° N, 87,625° W',
  'n41.875 w87.625',
  '87.625W 41.875N',
  '41.875 North, 87.625 West',
  '41.875 N, -87.625 W',
  `41°52.5'N 87°37.5'W`,
  'N 41 52.500 W 087 37.500',
  '41 52.5, -87 37.5',
  `41°52'30.0"N 87°37'30.0"W`,
  '41º 52’ 30” N, 87º 37’ 30” W',
  '41° 52′ 30″, -87° 37′ 30″',
  '41:52:30N 87:37:30W',
  `41 deg 52' 30.00" N, 87 deg 37' 30.00" W`,
  '41 52 30 -87 37 30',
  '41-52-30.0N 087-37-30.0W',
  '41.875 N - 87.625 W',
  'lng, lat\n[-87.625, 41.875]',
  'Lat, Lng\n87.625W 41.875N',
  'Northing,Easting,Latitude,Longitude\n4636090,448130,41.875,-87.625',
  'https://maps.example/search/41.875,+-87.625?entry=tts',
  'https://maps.example/?cp=41.875~-87.625&lvl=16',
  'Lat: 41.875, Long: -87.625',
  '{"lng": -87.625, "lat": 41.875}',
  'Latitude 41.875\r\nLongitude -87.625',
  '41,875\n-87,625',
  '41 52.5 N\n87 37.5 W',
  `41° 52.5'\n-87° 37.5'`,
  'geo:41.875,-87.625?z=17',
  'https://maps.example/maps/@41.875,-87.625,17z',
  'https://maps.example/place/Yard/@41.9,-87.7,12z/data=!3d41.875!4d-87.625',
  'https://maps.example/?q=41.875%2C-87.625',
  'https://maps.example/#map=17/41.875/-87.625',
])('reads %j', (text) => expect(read(text)).toBe('41.87500, -87.62500'));

test('keeps the sign of an angle under one degree', () => {
  expect(read(`51°30', -0°7.5'`)).toBe('51.50000, -0.12500');
  expect(read('51.48, 0')).toBe('51.48000, 0.00000');
});

test('reads an outline, past a title, a heading and empty lines', () => {
  const outline = '41.10000, -71.10000 | 41.20000, -71.20000 | 41.30000, -71.10000';
  expect(read('North yard\nLat,Lng\n41.1,-71.1\n\n41.2,-71.2\n,\n41.3,-71.1\n')).toBe(outline);
  expect(read('Plot 7 survey, 2026\n41.1,-71.1\n41.2,-71.2\n41.3,-71.1')).toBe(outline);
  expect(read('LONGITUDE;LATITUDE\n-71,1;41,1\n-71,2;41,2\n-71,1;41,3')).toBe(outline);
});

test.each([
  '1 41.1N 12.1E\n2 41.2N 12.2E\n3 41.3N 12.1E',
  '1 41 06 N 12 06 E\n2 41 12 N 12 12 E\n3 41 18 N 12 06 E',
  '1. 41.1, 12.1\n2. 41.2, 12.2\n3. 41.3, 12.1',
  'P7\t41,1\t12,1\nP8\t41,2\t12,2\nP9\t41,3\t12,1',
  'X,Y\n12.1,41.1\n12.2,41.2\n12.1,41.3',
  'POINT_X,POINT_Y\n12.1,41.1\n12.2,41.2\n12.1,41.3',
  'lat, lng\n[41.1, 12.1],\n[41.2, 12.2],\n[41.3, 12.1]',
  'No Lon Lat\n1 12.1 41.1\n2 12.2 41.2\n3 12.1 41.3',
  'Point,Longitude,Latitude,Height\n"Gate, north",12.1,41.1,180\nB,12.2,41.2,181\nC,12.1,41.3,',
])("reads the surveyor's list %j", (text) => {
  expect(read(text)).toBe('41.10000, 12.10000 | 41.20000, 12.20000 | 41.30000, 12.10000');
});

test.each([
  ['1 41.875N 87.625W', /^Enter a latitude and a longitude/],
  ['48.137 - 11.575', /^Put a comma between/],
  ['48,137° N, 11,575° O', /Write E or W$/],
  ['[11.575, 48.137]', /^Numbers in square brackets/],
  ['gate 41 52 30 N 87 37 30 W\n41 52 31 N 87 37 30 W\n41 52 31 N 87 37 31 W', /^Line 1: Enter/],
  ['Lat,Lng\n1,\n2,\n3,', /^Line 2: Enter/],
  ['', /^Enter a latitude and a longitude/],
  ['12 Mill Road, Unit 4', /^Enter a latitude and a longitude/],
  ['41.875', /^Enter a latitude and a longitude/],
  ['48,85', /^Enter a latitude and a longitude/],
  [`41°52.5'N`, /^Enter a latitude and a longitude/],
  ['41 52.5 N', /^Enter a latitude and a longitude/],
  ['1 41.875 -87.625', /^Enter a latitude and a longitude/],
  [`41°72'N 87°37'W`, /^Enter a latitude and a longitude/],
  ['-41.875 N, 87.625 W', /^Enter a latitude and a longitude/],
  ['41.875 N, 87.625 S', /^Give one latitude/],
  ['-122.4, 37.8', /^Latitude comes first/],
  ['41.875, 187.625', /^Longitude runs from/],
  ['https://maps.example/x7Yq2', /^That link holds no coordinates/],
  ['41.1, -71.1\n\n41.2\n41.3, -71.1', /^Line 3: Enter a latitude/],
  ['gate 41.1001, -71.1001\n41.2, -71.2\n41.3, -71.1', /^Line 1: Enter a latitude/],
  ['41.1, -71.1\n'.repeat(102), /^At most 100 points/],
  ['1 '.repeat(500_000), /^At most 100 points/],
])('refuses input %# with its cause', (text, problem) => expect(read(text)).toMatch(problem));

test('any position survives being written in degrees, minutes and seconds', () => {
  const write = (tenths, [positive, negative]) => {
    const size = Math.abs(tenths);
    const parts = `${Math.floor(size / 36_000)}°${Math.floor(size / 600) % 60}'${(size % 600) / 10}"`;
    return parts + (tenths < 0 ? negative : positive);
  };
  const tenthsOfSeconds = (degrees) => fc.integer({ min: -degrees * 36_000, max: degrees * 36_000 });
  fc.assert(
    fc.property(tenthsOfSeconds(85), tenthsOfSeconds(180), (lat, lng) => {
      const [point] = parseCoordinates(`${write(lat, 'NS')} ${write(lng, 'EW')}`).points;
      expect(distanceM(point, { lat: lat / 36_000, lng: lng / 36_000 })).toBeLessThan(0.01);
    }),
    { seed: 4, numRuns: 500 },
  );
});
