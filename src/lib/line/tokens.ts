// Cuts a line into numbers, words and joints.
import { numericQuantity } from 'numeric-quantity';

import type { Span } from '@/types/line.types';

import { isNumberWord } from './spelledNumbers';
import { termOf, type Term } from './vocabulary';

export interface Token extends Term, Span {
  /** Of a fraction or a spelled number. Plain digits are left for their field's rule to judge. */
  value?: number;
}

const LETTERS = String.raw`[\p{L}\p{M}]+`;
const DIGITS = String.raw`(?:(?<!\S)[-−.,])?\p{Nd}+(?:[.,٫٬．。'’]\p{Nd}+)*`;
const TOKEN = new RegExp(
  [
    // What only describes a food: "2%", "6-inch", "half fat", "on the bone", "50/50".
    String.raw`(${DIGITS}(?:[ -]?%|(?:[ -]?(?:per ?cent|pct|inch(?:es)?|mg)|st|nd|rd|th)(?!\p{L}))` +
      String.raw`|(?:half fat|half caf+|on the)\b|\d\d/\d\d(?!\d)|\d{1,3}-\d{1,3}(?![\d/]))`,
    String.raw`((?:\d{1,2}[ -])?\d ?[/⁄] ?[1-9](?!\d)|(?:\d{1,2} ?)?[¼-¾⅐-⅞])`,
    `(${DIGITS})`,
    String.raw`(?:fl(?:uid)?\.? ?(?:oz|ounces?)|extra large|(?:tea|table) spoons?)(?!\p{L})|w/(?!o\b)`,
    `${LETTERS}(?:['’&-]${LETTERS})*`,
    String.raw`\n|[^\s.:–—\p{Cf}-]`,
  ].join('|'),
  'giu',
);

const HEDGE = /^(about|around|approx|approximately|roughly|~|≈)$/;
/** How a spoken sentence leads up to a food. */
const LEAD_IN = /^(?:i|we) (?:just )?(?:had|ate|drank) |\bsome (?=\p{L})/giu;
const AFTER_A_FIGURE = /^[=@!?]$/;

export function kindsOf(tokens: Token[]): string {
  return tokens.map(({ kind }) => kind).join('');
}

export function spanOf(spans: Span[]): Span {
  return { start: spans[0]?.start ?? 0, end: spans.at(-1)?.end ?? 0 };
}

/** Several tokens as one word of a name. */
export function asWord(tokens: Span[]): Token {
  return { kind: 'w', word: '', ...spanOf(tokens) };
}

function tokenOf(match: RegExpExecArray): Token {
  const [text, description, fraction, digits] = match;
  const token = { word: text.toLowerCase(), start: match.index, end: match.index + text.length };
  if (fraction) {
    const tidy = fraction.replace('-', ' ').replace(/ ?[/⁄] ?/, '/');
    return { ...token, kind: 'n', value: numericQuantity(tidy, { round: false }) };
  }
  if (digits) return { ...token, kind: 'n' };
  if (isNumberWord(token.word)) return { ...token, kind: 'c' };
  return { ...token, kind: 'w', ...(description ? undefined : termOf(text)) };
}

/** Brackets around figures are only punctuation. Any others stay whole, as part of a name. */
function closeBrackets(tokens: Token[]): Token[] {
  const closed: Token[] = [];
  let open: Token[] = [];
  const close = (): void => {
    const inside = open.filter(({ word }) => !/^[()[\]]$/.test(word));
    closed.push(...(kindsOf(inside).includes('w') ? [asWord(open)] : inside));
    open = [];
  };
  for (const token of tokens) {
    (open.length > 0 || /^[([]$/.test(token.word) ? open : closed).push(token);
    if (/^[)\]]$/.test(token.word)) close();
  }
  close();
  return closed;
}

export function tokensOf(text: string): Token[] {
  const tokens: Token[] = [];
  const said = text.replace(LEAD_IN, (words) => ' '.repeat(words.length));
  for (const match of said.matchAll(TOKEN)) {
    const [last, token] = [tokens.at(-1), tokenOf(match)];
    if (last && last.kind !== 'w' && AFTER_A_FIGURE.test(token.word)) continue;
    if (last?.kind !== 'w' || token.kind !== 'n') tokens.push(token);
    else if (HEDGE.test(last.word)) tokens.splice(-1, 1, { ...token, start: last.start });
    // "B12" is one word.
    else if (last.end === token.start && /\p{L}$/u.test(last.word)) last.end = token.end;
    else tokens.push(token);
  }
  return closeBrackets(tokens);
}
