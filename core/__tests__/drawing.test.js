import fc from 'fast-check';
import {
  handlesOf,
  offsetBy,
  recordEdit,
  redoEdit,
  startDrawing,
  undoEdit,
  withHandleAt,
  withoutCorner,
  withoutDrawing,
  withPointPlaced,
  withShape,
} from '../src/index.js';

const at = (eastM, northM) => offsetBy({ lat: -33.9, lng: 151.2 }, { eastM, northM });
const [A, B, C, D] = [at(0, 0), at(100, 0), at(100, 10), at(50, -30)];
const { boundary: triangle } = startDrawing({ vertices: [A, B, C] });

test('dragging a midpoint inserts a corner into its edge, and short edges have none', () => {
  const midpoints = handlesOf(triangle, 20).filter(({ kind }) => kind === 'midpoint');
  expect(midpoints.map((handle) => withHandleAt(triangle, handle, D).vertices)).toEqual([
    [A, D, B, C],
    [A, B, C, D],
  ]);
});

test('a second corner on the same spot, or a 101st, changes nothing', () => {
  expect(withPointPlaced(triangle, C)).toBe(triangle);
  expect(withPointPlaced(triangle, A)).toBe(triangle);
  const full = { ...triangle, vertices: Array.from({ length: 100 }, (_, i) => at(i, i * i)) };
  expect(withPointPlaced(full, D)).toBe(full);
});

test('a corner placed from a GPS fix keeps only its position', () => {
  expect(withPointPlaced(triangle, { ...D, accuracyM: 8, at: 1 }).vertices.at(-1)).toEqual(D);
});

test('switching shape, or clearing one, loses nothing of the other', () => {
  const both = withPointPlaced(withShape(triangle, 'circle'), D);
  expect(withShape(both, 'polygon')).toMatchObject({ vertices: [A, B, C], center: D, radiusM: 100 });
  expect(withoutDrawing(both)).toMatchObject({ vertices: [A, B, C], center: null });
});

test('the edge handle sets whole metres within the limits', () => {
  const { boundary } = startDrawing({ shape: 'circle', center: A });
  const radiusAt = (point) => withHandleAt(boundary, { kind: 'edge' }, point).radiusM;
  expect([at(3, 4), at(-90.2, 120), at(9000, 0)].map(radiusAt)).toEqual([20, 150, 5000]);
});

test('undo retraces any run of edits, redo replays it, and a new edit ends redo', () => {
  const spot = fc.tuple(fc.nat(200), fc.nat(200)).map(([eastM, northM]) => at(eastM, northM));
  const edit = fc.oneof(
    spot.map((point) => (boundary) => withPointPlaced(boundary, point)),
    fc.nat(5).map((index) => (boundary) => withoutCorner(boundary, index)),
    fc.constantFrom('polygon', 'circle').map((shape) => (boundary) => withShape(boundary, shape)),
    fc.constant(withoutDrawing),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 40 }), (edits) => {
      let drawing = startDrawing(triangle);
      const seen = new Set([drawing.boundary]);
      for (const change of edits) {
        drawing = recordEdit(drawing, change(drawing.boundary));
        seen.add(drawing.boundary);
      }
      for (const [step, boundaries] of [
        [undoEdit, [...seen].reverse()],
        [redoEdit, seen],
      ]) {
        for (const boundary of boundaries) {
          expect(drawing.boundary).toBe(boundary);
          drawing = step(drawing);
        }
      }
      expect(recordEdit(undoEdit(drawing), triangle).future).toEqual([]);
    }),
    { seed: 4 },
  );
});
