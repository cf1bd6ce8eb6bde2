import fc from 'fast-check';
import { idRangesFor } from '../src/index.js';

const holds = ({ from, before }, id) => (!from || id >= from) && (!before || id < before);

test('every id, UUID or not, lies in exactly one range', () => {
  const liesInOne = (count, id) => idRangesFor(count).filter((range) => holds(range, id)).length === 1;
  const ids = fc.oneof(fc.uuid(), fc.string({ minLength: 1 }));
  fc.assert(fc.property(fc.nat(50_000), ids, liesInOne), { seed: 7, numRuns: 500 });
});

test('a small register is one range, and a larger one doubles them up to 16', () => {
  const counts = [0, 1000, 1001, 2000, 5000, 10_000, 100_000];
  expect(counts.map((count) => idRangesFor(count).length)).toEqual([1, 1, 2, 2, 8, 16, 16]);
  expect(idRangesFor(3000).map(({ from }) => from)).toEqual([undefined, '4', '8', 'c']);
});
