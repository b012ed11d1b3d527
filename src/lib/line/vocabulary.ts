// The words that mean something in a line. Any other is part of a food's name.
import { measurePlural } from '../food';
import { HOLDERS, PIECES, SIZES, STANDARD_MEASURES } from '../measureWords';

/**
 * One letter each, so that the grammar can be patterns over a string of them.
 *
 *   w a word of a name     n digits             c a spelled number    a "a" or "an"
 *   u g, kg, ml or l       m a measure          v a vessel            s a size
 *   e calories             j kilojoules         p "per"               x "times"
 *   o "of"                 , what joins foods
 */
export type TokenKind =
  'w' | 'n' | 'c' | 'a' | 'u' | 'm' | 'v' | 's' | 'e' | 'j' | 'p' | 'x' | 'o' | ',';

export interface Term {
  kind: TokenKind;
  /** Its standard spelling. */
  word: string;
}

const STANDARD: [TokenKind, readonly string[]][] = [
  ['u', ['g', 'kg', 'ml', 'l']],
  ['v', HOLDERS],
  ['m', [...STANDARD_MEASURES, ...PIECES, 'double']],
  ['s', Object.keys(SIZES)],
  ['e', ['kcal']],
  ['j', ['kj']],
  ['p', ['per']],
  ['x', ['x']],
  ['o', ['of']],
  ['a', ['a']],
  [',', [',', 'and', 'with', 'on', '+']],
];

const OTHER_SPELLINGS: Record<string, string> = {
  g: 'gr gm gram gramme',
  kg: 'kilo kilogram kilogramme',
  ml: 'mil millilitre milliliter',
  l: 'ltr litre liter',
  tsp: 'teaspoon teaspoonful',
  tbsp: 'tbs tblsp tablespoon tablespoonful spoon spoonful',
  'fl oz': 'floz fluidoz fluidounce',
  oz: 'ounce',
  lb: 'pound',
  piece: 'pc',
  portion: 'serving helping',
  can: 'tin',
  packet: 'pack',
  bowl: 'katori',
  small: 'tall',
  medium: 'grande',
  large: 'big venti',
  'extra large': 'extralarge xl',
  kcal: 'cal calorie kilocalorie',
  kj: 'kilojoule',
  per: '/ each',
  x: '× * times',
  a: 'an',
  ',': '; ، ， \n',
  and: '&',
  with: 'w/',
  '+': 'plus',
};

const TERMS = new Map<string, Term>();
for (const [kind, words] of STANDARD) {
  for (const word of words) {
    for (const spelling of [word, ...(OTHER_SPELLINGS[word]?.split(' ') ?? [])]) {
      TERMS.set(spelling, { kind, word });

      if (!'umvej'.includes(kind)) continue;
      TERMS.set(`${spelling}s`, { kind, word }).set(measurePlural(spelling), { kind, word });
    }
  }
}

export function termOf(text: string): Term | undefined {
  return TERMS.get(text.toLowerCase().replace(/[ .-]/g, ''));
}
