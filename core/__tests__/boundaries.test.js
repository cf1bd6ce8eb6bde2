import fc from 'fast-check';
import {
  boundariesOverlap,
  boundaryProblem,
  crossingEdges,
  extentOf,
  formatArea,
  formatLength,
  offsetBy,
  perimeterM,
  SITE_DEFAULTS,
  siteSchema,
} from '../src/index.js';

const CHICAGO = { lat: 41.88, lng: -87.63 };
const FIJI = { lat: -16.8, lng: 179.9996 };

const at = ([eastM, northM], origin = CHICAGO) => offsetBy(origin, { eastM, northM });
const polygon = (path, origin) => ({
  shape: 'polygon',
  vertices: path
    .split(' ')
    .filter(Boolean)
    .map((pair) => at(pair.split(',').map(Number), origin)),
});
const circle = (spot, radiusM) => ({ shape: 'circle', center: at(spot), radiusM });
const star = (reaches, origin) => ({
  shape: 'polygon',
  vertices: reaches.map((reach, i) => {
    const angle = (2 * Math.PI * i) / reaches.length;
    return at([reach * Math.cos(angle), reach * Math.sin(angle)], origin);
  }),
});

const SQUARE = '0,0 100,0 100,100 0,100';
const BOW_TIE = '0,0 100,100 100,0 0,100';
const ELL = '0,0 100,0 100,40 40,40 40,100 0,100';
const anywhere = fc.record({
  lat: fc.integer({ min: -75, max: 75 }),
  lng: fc.constantFrom(-180, -179.999, -87.6, 0, 151.2, 179.999),
});

describe('what blocks a save', () => {
  test.each([
    ['nothing', polygon(''), 'At least 3 points'],
    ['two points', polygon('0,0 50,0'), 'At least 3 points'],
    ['two points, one tapped twice', polygon('0,0 50,0 50,0'), 'At least 3 points'],
    ['101 corners', star(Array(101).fill(200)), 'At most 100 points'],
    ['a bow tie', polygon(BOW_TIE), 'Edges must not cross'],
    ['a bow tie across longitude 180', polygon(BOW_TIE, FIJI), 'Edges must not cross'],
    ['a corner on another edge', polygon('0,0 100,0 100,100 50,0 0,100'), 'Edges must not cross'],
    ['an edge that doubles back', polygon('0,0 100,0 60,0 60,60'), 'Edges must not cross'],
    [
      'a lost minus sign',
      { shape: 'polygon', vertices: [CHICAGO, at([0, 90]), { lat: 41.88, lng: 87.63 }] },
      'Corners must be within 2,000 km',
    ],
    ['three points in a line', polygon('0,0 50,50 100,100'), 'The boundary encloses no area'],
    ['five points in a line', polygon('0,0 10,0 40,0 20,0 90,0'), 'The boundary encloses no area'],
    [
      'a circle with no centre',
      { shape: 'circle', center: null, radiusM: 50 },
      'Place the centre of the circle',
    ],
    ...[19.9, 5001, null].map((m) => [
      `a radius of ${m}`,
      circle([0, 0], m),
      'Radius must be from 20 to 5,000 m',
    ]),
  ])('%s', (_, boundary, problem) => expect(boundaryProblem(boundary)).toBe(problem));

  test.each([
    ['a concave yard', polygon(ELL)],
    ['a concave yard across longitude 180', polygon(ELL, FIJI)],
    ['a corner in the middle of a straight fence', polygon('0,0 50,0 100,0 100,100')],
    ['a notch whose edges lie in one line', polygon('0,0 30,0 30,20 60,20 60,0 90,0 90,50 0,50')],
    ['a tool cage of 2 by 2 m', polygon('0,0 2,0 2,2 0,2')],
    ['100 corners', star(Array(100).fill(200))],
    ['the smallest circle', circle([0, 0], 20)],
    ['the largest circle', circle([0, 0], 5000)],
  ])('%s is fine', (_, boundary) => expect(boundaryProblem(boundary)).toBeNull());

  test('any star-shaped outline is fine, anywhere and in either direction', () => {
    const reaches = fc.array(fc.integer({ min: 20, max: 3000 }), {
      minLength: 3,
      maxLength: 100,
      size: 'max',
    });
    fc.assert(
      fc.property(reaches, anywhere, (lengths, origin) => {
        const boundary = star(lengths, origin);
        expect(boundaryProblem(boundary)).toBeNull();
        expect(boundaryProblem({ ...boundary, vertices: boundary.vertices.toReversed() })).toBeNull();
      }),
      { seed: 4 },
    );
  });

  test('swapping two neighbours of a convex outline crosses exactly the edges beside them', () => {
    fc.assert(
      fc.property(fc.integer({ min: 4, max: 100 }), anywhere, (count, origin) => {
        const [a, b, c, d, ...rest] = star(Array(count).fill(500), origin).vertices;
        expect(crossingEdges([a, c, b, d, ...rest])).toEqual([
          [a, c],
          [b, d],
        ]);
      }),
      { seed: 4 },
    );
  });
});

describe('the site schema', () => {
  const parse = (fields) => siteSchema.parse({ ...SITE_DEFAULTS, name: 'Yard', ...fields });

  test('a closed ring of 100 corners is stored as the open one', () => {
    const { vertices } = star(Array(100).fill(200));
    expect(parse({ shape: 'polygon', vertices: [...vertices, vertices[0]] }).vertices).toEqual(vertices);
  });

  test('keeps only the chosen shape, and ignores faults in the other', () => {
    expect(parse({ ...polygon(BOW_TIE), ...circle([0, 0], 50) })).toMatchObject({
      vertices: [],
      radiusM: 50,
    });
    expect(parse({ ...circle([0, 0], 5), ...polygon(ELL) })).toMatchObject({ center: null, radiusM: null });
  });
});

describe('overlap', () => {
  test.each([
    ['crossing squares', polygon(SQUARE), polygon('80,80 180,80 180,180 80,180'), true],
    ['a room inside a yard', polygon(SQUARE), polygon('10,10 20,10 20,20'), true],
    ['the same outline twice', polygon(SQUARE), polygon(SQUARE), true],
    ['a shared fence', polygon(SQUARE), polygon('100,0 200,0 200,100 100,100'), false],
    ['a plot in the crook of an L', polygon(ELL), polygon('50,50 100,50 100,100 50,100'), false],
    ['a circle over an edge', polygon(SQUARE), circle([120, 50], 30), true],
    ['a circle round a yard', polygon(SQUARE), circle([-50, -50], 900), true],
    ['a circle in the crook of an L', polygon(ELL), circle([80, 80], 30), false],
    ['circles that cross', circle([0, 0], 100), circle([150, 0], 100), true],
    ['circles apart', circle([0, 0], 100), circle([201, 0], 100), false],
  ])('%s', (_, a, b, overlaps) => {
    expect([boundariesOverlap(a, b), boundariesOverlap(b, a)]).toEqual([overlaps, overlaps]);
  });
});

test('measures go the short way across longitude 180', () => {
  expect(perimeterM(polygon(ELL, FIJI))).toBeCloseTo(400, 1);
  const [southWest, northEast] = extentOf(polygon(ELL, FIJI));
  expect(southWest.lng).toBeCloseTo(179.9996, 5);
  expect(northEast.lng).toBeCloseTo(-179.99946, 5);
});

test('lengths and areas take the unit that suits them', () => {
  expect([19.6, 5000, 31_416].map(formatLength)).toEqual(['20 m', '5,000 m', '31.4 km']);
  expect([1256.6, 31_416, 78_539_816].map(formatArea)).toEqual(['1,257 m²', '3.14 ha', '78.5 km²']);
});
