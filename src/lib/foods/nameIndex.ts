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
const MOST_SPACES = 2;

/** The words of a key that tell foods apart. */
export function tellingWords(key: string): string[] {
  if (!key.includes(' ')) return [key];
  const words = key.split(' ');
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

/** "oat milk" is "oatmilk", but "1 2" is not "12", nor "g oat" "goat". */
const unspaced = (key: string): string => key.replace(/(\S\S) (?!\d)/g, '$1');
const sorted = (parts: Iterable<string>): string => [...parts].sort().join(' ');

/** Best first. A slip is only looked for in a word that is no word as it stands. */
function wordsLike(typed: string, vocabulary: SearchableMap<unknown>): WordMatch[] {
  const isWord = vocabulary.has(typed);
  const found: WordMatch[] = isWord ? [{ word: typed, fit: FIT.whole }] : [];
  for (const word of vocabulary.atPrefix(typed).keys()) {
    if (word !== typed) found.push({ word, fit: FIT.begun });
  }
  if (isWord || typed.length < SHORTEST_SLIP) return found;
  // On its way to "berries", the word is "berrie".
  const one = singular(`${typed}s`);
  if (vocabulary.has(one)) found.push({ word: one, fit: FIT.begun });
  for (const [word, [, edits]] of vocabulary.fuzzyGet(typed.replace(/oe$/, 'o'), 2)) {
    // Two swapped letters count as two edits. The first letter is seldom the wrong one.
    const isSlip = word[0] === typed[0] && (edits === 1 || sorted(word) === sorted(typed));
    if (isSlip && !word.startsWith(typed)) found.push({ word, fit: FIT.slip });
  }
  return found;
}

function file<Label, Item>(drawers: Map<Label, Item[]>, label: Label, item: Item): void {
  const drawer = drawers.get(label);
  if (drawer) drawer.push(item);
  else drawers.set(label, [item]);
}

/** Each word, with the names that have it. */
type Vocabulary<Food> = SearchableMap<{ name: Name<Food>; words: string[] }[]>;

function vocabularyOf<Food>(names: Name<Food>[]): Vocabulary<Food> {
  const byWord = new Map<string, { name: Name<Food>; words: string[] }[]>();
  names.forEach((name) => {
    const worded = { name, words: tellingWords(name.key) };
    worded.words.forEach((word) => file(byWord, word, worded));
  });
  return SearchableMap.from(byWord);
}

/** Its first and last letter, which no spacing changes. */
const endsOf = (key: string): number => key.charCodeAt(0) * 256 + key.charCodeAt(key.length - 1);

export function indexNames<Food>(names: Name<Food>[]): NameIndex<Food> {
  const byEnds = new Map<number, Name<Food>[]>();
  const byLength = new Map<number, Name<Food>[]>();
  names.forEach((name) => {
    file(byEnds, endsOf(name.key), name);
    file(byLength, name.key.length, name);
  });
  // It takes far longer to build, and a form that opens on a stored food needs only whole names.
  let built: Vocabulary<Food> | undefined;
  const vocabulary = (): Vocabulary<Food> => (built ??= vocabularyOf(names));

  return {
    names,
    exact(key) {
      const wanted = unspaced(key);
      const gap = (name: Name<Food>): number => Math.abs(name.key.length - key.length);
      return (byEnds.get(endsOf(key)) ?? [])
        .filter((name) => gap(name) <= MOST_SPACES && unspaced(name.key) === wanted)
        .sort((a, b) => gap(a) - gap(b));
    },

    reordered(key) {
      const words = key.split(' ');
      const wanted = sorted(words);
      const [longest = ''] = [...words].sort((a, b) => b.length - a.length);
      return (byLength.get(key.length) ?? []).filter(
        (name) => name.key.includes(longest) && sorted(name.key.split(' ')) === wanted,
      );
    },

    hasWord: (word) => vocabulary().has(word),

    search(typedWords) {
      const found = new Map<Name<Food>, NameMatch>();
      const isOneLetter = typedWords.join('').length === 1;
      const unmatched = typedWords.map(() => undefined);
      typedWords.forEach((typed, place) => {
        for (const match of wordsLike(typed, vocabulary())) {
          vocabulary()
            .get(match.word)
            ?.forEach(({ name, words }) => {
              if (isOneLetter && name.place > 0) return;
              const seen: NameMatch = found.get(name) ?? { words, matches: unmatched.slice() };
              seen.matches[place] ??= match;
              found.set(name, seen);
            });
        }
      });
      return found;
    },
  };
}
