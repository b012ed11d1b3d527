// The one way in which text becomes words, for History's search and for the form's.
import pluralize from 'pluralize';

import { fold } from './fold';
import { remember } from './remember';

// Foods whose singular the library's general rules get wrong.
pluralize.addSingularRule(/(brown|blond|vegg|toast|hoag|sarn|calor|cook|smooth|\bp)ies$/, '$1ie');
pluralize.addSingularRule(/(chill?i|pierogi)es$/, '$1');
pluralize.addSingularRule(/(quiche|brioche|ganache|mousse|cheese|oise|aise|ese|base)s$/, '$1');
pluralize.addSingularRule(/(oliv|endiv|chiv|clov|preserv|serv|slo|ro|jo)es$/, '$1e');
pluralize.addSingularRule(/(a|i|ae|men|ice)s?$/, '$1');

/** Letters, or a number with its decimals and its "%". */
const WORD = /[\p{L}\p{M}]+|\p{N}+(?:[.,]\p{N}+)*%?|\p{So}/gu;

/** The library tries some forty patterns on each word. */
const singularOf = remember(pluralize.singular);

/** The singular of a folded word. */
export function singular(word: string): string {
  return word.length < 3 || !word.endsWith('s') ? word : singularOf(word);
}

/** The words of a text without case, accents or punctuation, as they were written. */
export function foldedWords(text: string): string[] {
  // Most names have nothing to fold, and the form reads a year of them at its first letter.
  if (/^[a-z]+( [a-z]{2,})*$/.test(text)) return text.split(' ');
  return (
    fold(text)
      .replaceAll("'", '')
      .replace(/(\d) ?(?:%|pct|per ?cent)/g, '$1%')
      .replace(/&| n (?=\S)/g, ' and ')
      .match(WORD) ?? []
  );
}

/** The same for all the ways to write one name: "Fried Eggs" and "fried egg". */
export function wordKey(text: string): string {
  return foldedWords(text).map(singular).join(' ');
}
