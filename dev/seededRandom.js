/** Gives a function like `Math.random` whose numbers are the same on every run (Park and Miller's generator). */
export function seededRandom(seed) {
  const MODULUS = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  // Close seeds give close first numbers.
  next();
  next();
  return next;
}
