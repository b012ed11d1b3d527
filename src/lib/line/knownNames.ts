// Known names are matched before numbers and joints: "7 Up", "mac and cheese", "pound cake".
import type { IsKnown } from '@/types/line.types';

import { asWord, kindsOf, spanOf, type Token } from './tokens';

/** In tokens. It keeps the time linear in the line. */
const LONGEST_NAME = 20;

/** Each is the kinds of some tokens: the one before the name, its own, and the two after it. */
function couldBeName(before: string, own: string, after: string): boolean {
  if (/^w*$|^,|,$/.test(own) || after.startsWith('w')) return false;
  // A number and its unit are never parted: "40 g oats" are no goats.
  if (/[nc]\|[ue]/.test(`${before}|${own}|${after}`)) return false;
  // A figure at the end is a figure, unless the amount is still to come: "Cola 330 ml 660 ml".
  if (/n[ue]$/.test(own) && !(own.endsWith('u') && after === 'nu')) return false;
  return before !== 'w' || /^[wc]/.test(own);
}

export function joinKnownNames(tokens: Token[], text: string, isKnown: IsKnown): Token[] {
  const kinds = kindsOf(tokens);
  const isName = (from: number, to: number): boolean => {
    if (!couldBeName(kinds.charAt(from - 1), kinds.slice(from, to), kinds.slice(to, to + 2)))
      return false;
    const { start, end } = spanOf(tokens.slice(from, to));
    const name = text.slice(start, end);
    // In "black coffee, white toast" there is no "coffee, white".
    return !(kinds[from - 1] === 'w' && name.includes(',')) && isKnown(name);
  };

  const joined: Token[] = [];
  for (let from = 0; from < tokens.length;) {
    let to = Math.min(from + LONGEST_NAME, tokens.length);
    while (to > from && !isName(from, to)) to--;
    const taken = tokens.slice(from, Math.max(to, from + 1));
    joined.push(...(to > from ? [asWord(taken)] : taken));
    from += taken.length;
  }
  return joined;
}
