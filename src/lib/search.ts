// What History's search asks of a name's stored `searchKey`.
import { fold, withoutPunctuation } from './fold';
import { foldedWords, singular } from './words';

/** One thing that was typed. A name must pass both tests. */
export interface SearchTerm {
  /** The key holds this once its spaces are taken out. It has no punctuation. */
  stem: string;
  /** The key, with a space added at each end, holds one of these. */
  spellings: string[];
}

/** A shorter part of "M&M" or "7up" would be found in almost any name. */
const SHORTEST_PART = 3;
const WORD_ENDS = [' ', '-', '/'];
const OUTER_PUNCTUATION = /^\p{P}+|(?:(?!%)\p{P})+$/gu;

const isNotAnd = (word: string): boolean => word !== 'and';

/** The singular of a plural, or a plural that does not hold its singular, as "berries". */
function otherNumberOf(word: string): string | undefined {
  const plural = word.replace(/y$/, 'ies').replace(/fe?$/, 'ves');
  return [singular(word), plural].find(
    (form) => form !== word && singular(form) === singular(word),
  );
}

function sharedStart(word: string, other: string): string {
  return other.startsWith(word) ? word : sharedStart(word.slice(0, -1), other);
}

function wordTerm(word: string): SearchTerm {
  const other = otherNumberOf(word);
  const stem = withoutPunctuation(sharedStart(word, other ?? word));
  if (/^\d/.test(word))
    return { stem, spellings: [word.replace(',', '.'), word.replace('.', ','), word] };

  // It must end a word, or "peas" would find pears.
  const inOtherNumber = other ? WORD_ENDS.map((end) => other + end) : [];
  // It must start a word, so that "oatmilk" finds "oat milk" but "tea" not "white asparagus".
  const letters = [...stem];
  const apart = letters.slice(1).map((next, at) => ` ${letters.slice(0, at + 1).join('')} ${next}`);
  return { stem, spellings: [word, ...inOtherNumber, ...apart] };
}

/** Such as "b.l.t.", whose parts mean something only side by side. */
function joinedTerm(typed: string, parts: string[]): SearchTerm {
  const written = typed.replace(OUTER_PUNCTUATION, '');
  const stem = withoutPunctuation(written);
  const apart = [' ', ' & '].map((gap) => ` ${parts.join(gap)}`);
  // "1/2" is not 12.
  const together = /\d\D\d/.test(written) ? [] : [` ${stem} `];
  return { stem, spellings: [written, ...apart, ...together] };
}

function termsOf(typed: string): SearchTerm[] {
  const parts = foldedWords(typed).filter(isNotAnd);
  const isJoined = parts.length > 1 && parts.some(({ length }) => length < SHORTEST_PART);
  return isJoined ? [joinedTerm(typed, parts)] : parts.map(wordTerm);
}

/** Punctuation and "and" are ignored, unless the search holds nothing else. */
export function searchTerms(search: string): SearchTerm[] {
  const typed = fold(search).split(/\s+/).filter(Boolean);
  const terms = typed.flatMap(termsOf);
  return terms.length > 0
    ? terms
    : typed.map((text) => ({ stem: withoutPunctuation(text), spellings: [text] }));
}
