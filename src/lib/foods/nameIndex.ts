// Finds names by their words: whole, begun, in any order, or with one slip of spelling.
import SearchableMap from 'minisearch/SearchableMap';

import { singular } from '../words';

/** How one typed word fits a word of a name. Less is better. */
export const FIT = { whole: 0, begun: 1, slip: 2 } as const;
type Fit = (typeof FIT)[keyof typeof FIT];

/** One name of a food. */
export interface Name<Food> {
  food: Food;
  /** Among the food's names, of which the first is its own. */
  place: number;
  /** Its `wordKey`. */
  key: string;
}

export interface WordMatch {
  /** The name's word. */
  word: string;
  fit: Fit;
}

export interface NameMatch {
  /** The name's words. */
  words: string[];
  /** For each typed word, what it matched. */
  matches: (WordMatch | undefined)[];
}

export interface NameIndex<Food> {
  names: Name<Food>[];
  /** The names with exactly this key, however it is spaced. */
  exact(key: string): Name<Food>[];
  /** The names with these words in any order. */
  reordered(key: string): Name<Food>[];
  hasWord(word: string): boolean;
  /** The names that match any of the words. One letter finds only a food's own name. */
  search(words: string[]): Map<Name<Food>, NameMatch>;
}

const FILLERS = new Set(['a', 'an', 'the', 'of', 'and', 'with', 'in', 'on']);
const SHORTEST_SLIP = 4;
/** How many more or fewer spaces a name may be typed with. */
const SPACINGS = [0, 1, -1, 2, -2];

/** The words of a key that tell foods apart. */
export function tellingWords(key: string): string[] {
  const words = key.split(' ');
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

/** "oat milk" is "oatmilk", but "1 2" is not "12", nor "g oat" "goat". */
const unspaced = (key: string): string => key.replace(/(\S\S) (?!\d)/g, '$1');
const sorted = (parts: Iterable<string>): string => [...parts].sort().join(' ');

/** Best first. A slip is only looked for in a word that is no word as it stands. */
function wordsLike(typed: string, shelf: SearchableMap<unknown>): WordMatch[] {
  const found: WordMatch[] = shelf.has(typed) ? [{ word: typed, fit: FIT.whole }] : [];
  for (const word of shelf.atPrefix(typed).keys()) {
    if (word !== typed) found.push({ word, fit: FIT.begun });
  }
  if (shelf.has(typed) || typed.length < SHORTEST_SLIP) return found;
  // On its way to "berries", the word is "berrie".
  const one = singular(`${typed}s`);
  if (shelf.has(one)) found.push({ word: one, fit: FIT.begun });
  for (const [word, [, edits]] of shelf.fuzzyGet(typed.replace(/oe$/, 'o'), 2)) {
    // Two swapped letters count as two edits.
    const isSlip = edits === 1 || sorted(word) === sorted(typed);
    if (isSlip && !word.startsWith(typed)) found.push({ word, fit: FIT.slip });
  }
  return found;
}

export function indexNames<Food>(names: Name<Food>[]): NameIndex<Food> {
  const byLength: Name<Food>[][] = [];
  for (const name of names) (byLength[name.key.length] ??= []).push(name);

  // Every match keeps the first letter, so a search needs only the words that begin with it.
  const shelves = new Map<string, SearchableMap<Name<Food>[]>>();
  function shelfFor(typed: string): SearchableMap<Name<Food>[]> {
    const letter = typed.charAt(0);
    const known = shelves.get(letter);
    if (known) return known;
    const namesOf = new Map<string, Name<Food>[]>();
    const later = ` ${letter}`;
    for (const name of names.filter(({ key }) => key[0] === letter || key.includes(later))) {
      for (const word of name.key.split(' ')) {
        if (word[0] !== letter) continue;
        if (!namesOf.has(word)) namesOf.set(word, []);
        namesOf.get(word)?.push(name);
      }
    }
    const shelf = SearchableMap.from<Name<Food>[]>(namesOf);
    shelves.set(letter, shelf);
    return shelf;
  }

  return {
    names,

    exact(key) {
      const [first, wanted] = [key[0], unspaced(key)];
      return SPACINGS.flatMap(
        (more) =>
          byLength[key.length + more]?.filter(
            (name) =>
              name.key[0] === first &&
              name.key.at(-1) === key.at(-1) &&
              unspaced(name.key) === wanted,
          ) ?? [],
      );
    },

    reordered(key) {
      const words = key.split(' ');
      const [first = ''] = words;
      return (byLength[key.length] ?? []).filter(
        (name) => name.key.includes(first) && sorted(name.key.split(' ')) === sorted(words),
      );
    },

    hasWord: (word) => shelfFor(word).has(word),

    search(typedWords) {
      const found = new Map<Name<Food>, NameMatch>();
      const isOneLetter = typedWords.join('').length === 1;
      typedWords.forEach((typed, place) => {
        const shelf = shelfFor(typed);
        for (const match of wordsLike(typed, shelf)) {
          for (const name of shelf.get(match.word) ?? []) {
            if (isOneLetter && name.place > 0) continue;
            const seen: NameMatch = found.get(name) ?? {
              words: tellingWords(name.key),
              matches: typedWords.map(() => undefined),
            };
            if (!seen.words.includes(match.word)) continue;
            seen.matches[place] ??= match;
            found.set(name, seen);
          }
        }
      });
      return found;
    },
  };
}
