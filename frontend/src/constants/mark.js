/** Picket's mark on a 64-unit square: three fence pickets, the tallest sending a beacon's signal. */
export const MARK = {
  viewBox: '0 0 64 64',
  cornerRadius: 15,
  pickets: 'M14 51V36l4.5-5 4.5 5v15z M27.5 51V29l4.5-5 4.5 5v22z M41 51V36l4.5-5 4.5 5v15z',
  rail: 'M11.5 43.5h41',
  signal: 'M26 19.5a8.5 8.5 0 0 1 12 0 M21.5 14.5a15 15 0 0 1 21 0',
};
