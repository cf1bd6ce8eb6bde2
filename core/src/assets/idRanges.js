const RECORDS_PER_RANGE = 1000;
// The app gives an asset a UUID, whose first digit is spread evenly over these.
const FIRST_DIGITS = '0123456789abcdef';

/**
 * Cuts all ids into ranges `{ from, before }` that share `count` assets, open at both ends. Their number
 * only ever doubles, because Firestore resumes a query cheaply only when it is the same as last time.
 */
export function idRangesFor(count) {
  let ranges = 1;
  while (ranges < FIRST_DIGITS.length && ranges * RECORDS_PER_RANGE < count) ranges *= 2;
  const edge = (index) => (index === 0 ? undefined : FIRST_DIGITS[(index * FIRST_DIGITS.length) / ranges]);
  return Array.from({ length: ranges }, (_, index) => ({ from: edge(index), before: edge(index + 1) }));
}
