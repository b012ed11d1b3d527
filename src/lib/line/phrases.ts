// Groups tokens into what they say: an amount, a calorie figure, a word of a name, or a joint.
import { UNITS, type Unit } from '@/types/journal.types';
import type { Amount, Reading, Span } from '@/types/line.types';

import { metricAmount } from '../food';
import { accept, parseNumber, type Parsed } from '../validation';
import { kindsOf, spanOf, type Token } from './tokens';

type Meaning =
  | { kind: 'word' }
  | { kind: 'joint'; word: string }
  /** `isImplied` if it has no number of its own: "a", "bowl of", "small". */
  | { kind: 'amount'; amount: Amount; isImplied: boolean }
  /** Its place in the line says what it is. */
  | { kind: 'number'; text: string; value: Parsed<number> }
  | { kind: 'energy'; energy: NonNullable<Reading['energy']> }
  /** A figure that can't be used. */
  | { kind: 'stray'; message?: string };

export type Phrase = Meaning & Span;

const ofKind = (tokens: Token[], kinds: string): Token[] =>
  tokens.filter(({ kind }) => kinds.includes(kind));

function unitIn(tokens: Token[]): Unit | undefined {
  return UNITS.find((unit) => ofKind(tokens, 'u')[0]?.word === unit);
}

/** All the numbers among the tokens, multiplied. */
function productOf(tokens: Token[]): Parsed<number> {
  let product = 1;
  for (const { value, word } of ofKind(tokens, 'nc')) {
    const number = value ? accept(value) : parseNumber(word);
    if (!number.ok) return number;
    product *= number.value;
  }
  return accept(product);
}

function metric(tokens: Token[]): Meaning {
  const sizeAt = kindsOf(tokens).indexOf('u') - 1;
  const [all, count] = [productOf(tokens), productOf(tokens.filter((_, at) => at !== sizeAt))];
  if (!all.ok) return { kind: 'stray', message: all.message };
  const measure = count.ok && count.value !== 1 ? { count: count.value, name: null } : null;
  const amount = metricAmount(all.value, unitIn(tokens) ?? 'g', measure);
  return { kind: 'amount', amount, isImplied: false };
}

function counted(make: (count: number, name: string) => Amount): (tokens: Token[]) => Meaning {
  return (tokens) => {
    const count = productOf(tokens);
    if (!count.ok) return { kind: 'stray', message: count.message };
    const words = [ofKind(tokens, 's')[0], ofKind(tokens, 'mv')[0]];
    const name = words.flatMap((token) => token?.word ?? []).join(' ');
    const isImplied = ofKind(tokens, 'nc').length === 0;
    return { kind: 'amount', amount: make(count.value, name), isImplied };
  };
}

function total(tokens: Token[]): Meaning {
  const text = ofKind(tokens, 'nc').map(({ word }) => word);
  if (text.length > 1 && !/^\d{1,2} \d{3}$/.test(text.join(' '))) return { kind: 'stray' };
  return { kind: 'energy', energy: { field: 'calories', text: text.join('') } };
}

function label(tokens: Token[]): Meaning {
  const base = tokens[kindsOf(tokens).indexOf('p') + 1];
  const figure = ofKind(tokens, 'nc').find((token) => token !== base);
  const unit = unitIn(tokens);
  if (!figure || base?.word !== '100' || unit === 'kg' || unit === 'l') return { kind: 'stray' };
  return { kind: 'energy', energy: { field: 'per100', text: figure.word, unit } };
}

/** Patterns over the tokens' kinds, where N is any number. The first that fits is taken. */
const GRAMMAR: [pattern: string, read: (tokens: Token[]) => Meaning][] = [
  ['Ne?pNu?|e?pNuNe?(?!u)|Nep', label],
  ['Nj(?:pNu?)?', () => ({ kind: 'stray', message: 'Give calories in kcal, not in kJ' })],
  // "120 g", "2 x 125 g", "a 330 ml can of", "a litre of"
  ['(?:(?:Nx|(?<!w)[ca]|n(?=nuv))?N|a)u(?:xN(?![ue]))?(?:v(?=o?w))?o?', metric],
  // "105 kcal", "calories 105", and "2 400" after an amount
  ['Ne|eN(?![umvse])|(?<=u,?)nn(?:e|$)', total],
  // "2 large slices of", "a 12 oz can of", "small"
  [
    '(?:Nx?|(?<!w)[ca]N|a)?(?:s[mv]?|[mv])(?:v(?=o?w))?o?',
    counted((count, name) => ({ kind: 'measure', count, name })),
  ],
  ['Nx|xN|(?<!w)a(?=w)', counted((count) => ({ kind: 'count', count }))],
  [
    '(?:n|(?<!w)c)o?',
    (own) => ({ kind: 'number', text: own[0]?.word ?? '', value: productOf(own) }),
  ],
  [',', ([joint]) => ({ kind: 'joint', word: joint?.word ?? '' })],
  ['.', () => ({ kind: 'word' })],
];

const PHRASE = new RegExp(
  GRAMMAR.map(([pattern]) => `(${pattern.replaceAll('N', '[nc]')})`).join('|'),
  'g',
);

export function phrasesOf(tokens: Token[]): Phrase[] {
  return Array.from(kindsOf(tokens).matchAll(PHRASE)).flatMap((match) => {
    const own = tokens.slice(match.index, match.index + match[0].length);
    const [, read] = GRAMMAR.find((_, rule) => match[rule + 1] !== undefined) ?? [];
    return read ? { ...read(own), ...spanOf(own) } : [];
  });
}

export function isWord(phrase?: Phrase): boolean {
  return phrase?.kind === 'word';
}

export function isMetric(phrase?: Phrase): boolean {
  return phrase?.kind === 'amount' && phrase.amount.kind === 'metric';
}

export function isBare(phrase?: Phrase): boolean {
  return phrase?.kind === 'number';
}

export function isImplied(phrase?: Phrase): boolean {
  return phrase?.kind === 'amount' && phrase.isImplied;
}
