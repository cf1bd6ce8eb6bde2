const PLAIN_ASCII = /^[ -~]*$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ı: 'i' };
const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Joiners are not among them: emoji and several scripts are spelled with those.
const INVISIBLE_MARKS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// toLocaleString would build this anew for every number.
const NUMBERS = new Intl.NumberFormat('en-US');

/** Text as a search compares it: without letter case or accents. */
export function foldText(text) {
  // Normalizing is a slow native call on Hermes, and most names need none.
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(UNSPLIT_LETTERS, (letter) => PLAIN_LETTERS[letter]);
}

/** Drops the zero-width spaces and direction marks that come along from web pages, chats and PDFs. */
export const visibleText = (text) => text.replace(INVISIBLE_MARKS, '');

export const formatNumber = (value) => NUMBERS.format(value);

/** "1 asset", "1,200 assets". */
export function countOf(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
