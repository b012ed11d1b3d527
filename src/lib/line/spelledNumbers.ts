// Joins the words of one number: "two hundred and fifty", "half a", "a cup and a half".
import type { Token } from './tokens';

const ONES =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

/** The letter that stands for a word in `NUMBER`, and its value. */
type Numeral = [letter: string, value: number];

const NUMERALS = new Map<string, Numeral>([
  ...ONES.split(' ').map((word, value): [string, Numeral] => [word, ['1', value]]),
  ...TENS.split(' ').map((word, index): [string, Numeral] => [word, ['T', 20 + 10 * index]]),
  ['hundred', ['H', 100]],
  ['thousand', ['K', 1000]],
  ['couple', ['D', 2]],
  ['dozen', ['D', 12]],
  ['half', ['F', 1 / 2]],
  ['third', ['F', 1 / 3]],
  ['thirds', ['F', 1 / 3]],
  ['quarter', ['F', 1 / 4]],
  ['quarters', ['F', 1 / 4]],
  ['a', ['a', 1]],
  ['and', ['&', 0]],
  ['point', ['P', 0]],
  ['of', ['o', 0]],
]);

const UNDER_100 = '(?:T1?|1)';
const UNDER_1000 = `(?:[a1]?H(?:&?${UNDER_100})?|${UNDER_100})`;
const WHOLE = `(?:[a1]K(?:&?${UNDER_1000})?|${UNDER_1000})`;
const NUMBER = new RegExp(
  `(?:[da]|${WHOLE})U&aF(?:o|$)|(?:d|${WHOLE})&aFo?|(?:Fa|[a1d])?Do?|(?:[a1d]?F|f)o?a?|${WHOLE}?P1+|${WHOLE}`,
  'g',
);

function numeralOf({ kind, word, value }: Pick<Token, 'kind' | 'word' | 'value'>): Numeral {
  if (kind === 'n' && value !== undefined) return ['f', value];
  if (kind === 'n' && /^\d$/.test(word)) return ['d', Number(word)];
  if ('umv'.includes(kind)) return ['U', 0];
  const [first, second, ...more] = word.split('-').map((part) => NUMERALS.get(part));
  if (!word.includes('-')) return first ?? ['.', 0];
  // "twenty-five", "two-thirds"
  return first && second && more.length === 0 ? [second[0], valueOf([first, second])] : ['.', 0];
}

function valueOf(numerals: Numeral[]): number {
  const point = numerals.findIndex(([letter]) => letter === 'P');
  if (point >= 0) {
    const decimals = numerals.slice(point + 1).map(([, digit]) => digit);
    return Number(`${valueOf(numerals.slice(0, point))}.${decimals.join('')}`);
  }
  let [done, group] = [0, 0];
  for (const [letter, value] of numerals) {
    if ('HKDF'.includes(letter)) group = (group || 1) * value;
    else if (letter !== 'a') group += value;
    if (letter === 'K' || letter === '&') [done, group] = [done + (group || (done ? 0 : 1)), 0];
  }
  return done + group;
}

export function isNumberWord(word: string): boolean {
  return '1THDF'.includes(numeralOf({ kind: 'w', word })[0]);
}

export function joinSpelledNumbers(tokens: Token[]): Token[] {
  const numerals = tokens.map(numeralOf);
  const letters = numerals.map(([letter]) => letter).join('');
  const joined: Token[] = [];
  let next = 0;
  for (const { index, 0: found } of letters.matchAll(NUMBER)) {
    const own = tokens.slice(index, index + found.length);
    const value = valueOf(numerals.slice(index, index + found.length));
    const span = { start: own[0]?.start ?? 0, end: own.at(-1)?.end ?? 0 };
    const kind = /^[df]/.test(found) ? 'n' : 'c';
    const unit = own[found.indexOf('U')];
    joined.push(...tokens.slice(next, index), { kind, word: String(value), value, ...span });
    if (unit) joined.push({ ...unit, ...span });
    next = index + found.length;
  }
  return [...joined, ...tokens.slice(next)];
}
