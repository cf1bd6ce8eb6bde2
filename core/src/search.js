import { foldText } from './text.js';

/** The records whose text holds what was typed, as one phrase. */
export function filterByPhrase(records, search, textOf = ({ name }) => name) {
  const phrase = foldText(search.trim());
  return phrase ? records.filter((record) => foldText(textOf(record)).includes(phrase)) : records;
}

/** Gives a test of whether a folded text holds every word that was typed, in any order. */
export function everyWordTest(search) {
  const words = foldText(search).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => text.includes(word));
}
