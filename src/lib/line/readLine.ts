// Reads a food, or a list of them, out of a line as people type and dictate it.
import type { IsKnown, Line, Reading, Unread } from '@/types/line.types';

import { MAX_NAME_LENGTH, MAX_NAME_TEXT } from '../validation';
import { joinKnownNames } from './knownNames';
import { hasFiguresOfOne, partsOf } from './parts';
import { phrasesOf } from './phrases';
import { readPart } from './readPart';
import { joinSpelledNumbers } from './spelledNumbers';
import { spanOf, tokensOf } from './tokens';

const MAX_PARTS = 12;
/** More than the longest list has words and figures. */
const MAX_TOKENS = 20 * MAX_PARTS;

/** A food that was once saved as "2 eggs" or "slice of cake" is had once. */
function withOwnCount(part: Reading | Unread, isKnown: IsKnown): Reading | Unread {
  if (part.kind === 'unread' || part.amount) return part;
  const counted = /^(?:[\d/½]+|\w+ of) (.+)/.exec(part.name)?.[1];
  return counted && isKnown(counted) ? { ...part, amount: { kind: 'count', count: 1 } } : part;
}

/** Taken as one food, "2 eggs and toast" is not two of it. */
function withoutCount(part: Reading | Unread): Reading | Unread {
  const isCounted = part.kind === 'reading' && part.amount?.kind === 'count';
  return isCounted ? { ...part, name: part.words, amount: null } : part;
}

/** With `isOneFood`, the line is never taken for a list. */
export function readLine(text: string, isKnown: IsKnown, isOneFood = false): Line {
  const refuse = (message: string): Unread => ({
    kind: 'unread',
    message,
    start: 0,
    end: text.length,
  });
  const tokens = text.length > MAX_NAME_TEXT ? null : tokensOf(text);
  if (!tokens || tokens.length > MAX_TOKENS)
    return refuse(`Name can be at most ${MAX_NAME_LENGTH} characters`);

  const phrases = phrasesOf(joinSpelledNumbers(joinKnownNames(tokens, text, isKnown)));
  const read = (own = phrases): Reading | Unread =>
    withOwnCount(readPart(own, text, isKnown), isKnown);
  // "No sugar" is no food.
  const parts = partsOf(phrases, text).filter((own) => {
    const { start, end } = spanOf(own);
    return !/^no \p{L}+$/iu.test(text.slice(start, end));
  });
  if (parts.length <= 1) return read();
  if (isOneFood || hasFiguresOfOne(phrases)) return withoutCount(read());
  if (parts.length > MAX_PARTS) {
    return refuse(`A list can have at most ${MAX_PARTS} foods, and this has ${parts.length}`);
  }
  return { kind: 'list', parts: parts.map((own) => read(own)) };
}
