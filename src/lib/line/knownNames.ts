// Known names are matched before numbers and joints: "7 Up", "mac and cheese", "pound cake".
import type { IsKnown } from '@/types/line.types';

import { asWord, kindsOf, spanOf, type Token } from './tokens';

/** In tokens. It keeps the time linear in the line. */
const LONGEST_NAME = 20;

/** `around` is the kinds of the tokens just before and after. */
function couldBeName(kinds: string, [before, after]: (string | undefined)[]): boolean {
  if (/^w*$|^,|,$/.test(kinds) || after === 'w') return false;
  // A number belongs to the unit beside it.
  if (/[nc]$/.test(kinds) && /[ue]/.test(after ?? '')) return false;
  // Calories are never the end of a name, though an older release saved some so.
  if (kinds.endsWith('ne')) return false;
  return before !== 'w' || /^[wc]/.test(kinds);
}

export function joinKnownNames(tokens: Token[], text: string, isKnown: IsKnown): Token[] {
  const kinds = kindsOf(tokens);
  const isName = (from: number, to: number): boolean => {
    if (!couldBeName(kinds.slice(from, to), [kinds[from - 1], kinds[to]])) return false;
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
