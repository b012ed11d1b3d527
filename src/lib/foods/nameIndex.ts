// Finds names by their words: whole, begun, in any order, or with one slip of spelling.
import SearchableMap from 'minisearch/SearchableMap';

import { singular } from '../words';

/** How one typed word fits a word of a name. Less is better. */
export const FIT = { whole: 0, begun: 1, slip: 2 } as const;
type Fit = (typeof FIT)[keyof typeof FIT];

export interface WordMatch {
  /** The name's word. */
  word: string;
  fit: Fit;
}

export interface NameMatch {
  /** The name's place among the keys. */
  id: number;
  /** Its words. */
  words: string[];
  /** For each typed word, what it matched. */
  matches: (WordMatch | undefined)[];
}

export interface NameIndex {
  /** The names with exactly this key, however it is spaced. */
  exact(key: string): number[];
  /** The names with these words in another order. */
  reordered(key: string): number[];
  hasWord(word: string): boolean;
  /** The names that match any of the words. */
  search(words: string[]): NameMatch[];
}

const FILLERS = new Set(['a', 'an', 'the', 'of', 'and', 'with', 'in', 'on']);
const SHORTEST_SLIP = 4;

/** The words of a key that tell foods apart. */
export function tellingWords(key: string): string[] {
  const words = key.split(' ').filter(Boolean);
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

/** "oat milk" is "oatmilk", but "1 2" is not "12", nor "g oat" "goat". */
const unspaced = (key: string): string => key.replace(/(\S\S) (?!\d)/g, '$1');
const sorted = (parts: Iterable<string>): string => [...parts].sort().join(' ');

function append(map: Map<string, number[]>, key: string, id: number): void {
  const ids = map.get(key);
  if (ids) ids.push(id);
  else map.set(key, [id]);
}

/** `keys` are the `wordKey` of each name. */
export function indexNames(keys: string[]): NameIndex {
  const byKey = new Map<string, number[]>();
  const idsOfWord = new Map<string, number[]>();
  keys.forEach((key, id) => {
    append(byKey, unspaced(key), id);
    for (const word of key.split(' ')) append(idsOfWord, word, id);
  });
  const byWord = SearchableMap.from<number[]>(idsOfWord);

  /** Best first. A slip is only looked for in a word that is no word as it stands. */
  function wordsLike(typed: string): WordMatch[] {
    const found: WordMatch[] = idsOfWord.has(typed) ? [{ word: typed, fit: FIT.whole }] : [];
    for (const word of byWord.atPrefix(typed).keys()) {
      if (word !== typed) found.push({ word, fit: FIT.begun });
    }
    if (idsOfWord.has(typed) || typed.length < SHORTEST_SLIP) return found;
    // On its way to "berries", the word is "berrie".
    const one = singular(`${typed}s`);
    if (idsOfWord.has(one)) found.push({ word: one, fit: FIT.begun });
    for (const [word, [, edits]] of byWord.fuzzyGet(typed.replace(/oe$/, 'o'), 2)) {
      // Two swapped letters count as two edits.
      const isSlip = word[0] === typed[0] && (edits === 1 || sorted(word) === sorted(typed));
      if (isSlip && !word.startsWith(typed)) found.push({ word, fit: FIT.slip });
    }
    return found;
  }

  return {
    exact: (key) => byKey.get(unspaced(key)) ?? [],

    hasWord: (word) => idsOfWord.has(word),

    reordered(key) {
      const words = key.split(' ');
      return (idsOfWord.get(words[0] ?? '') ?? []).filter((id) => {
        const other = keys[id] ?? '';
        return other.length === key.length && sorted(other.split(' ')) === sorted(words);
      });
    },

    search(typedWords) {
      const found = new Map<number, NameMatch>();
      typedWords.forEach((typed, place) => {
        for (const match of wordsLike(typed)) {
          for (const id of idsOfWord.get(match.word) ?? []) {
            const name = found.get(id) ?? {
              id,
              words: tellingWords(keys[id] ?? ''),
              matches: typedWords.map(() => undefined),
            };
            if (!name.words.includes(match.word)) continue;
            name.matches[place] ??= match;
            found.set(id, name);
          }
        }
      });
      return [...found.values()];
    },
  };
}
