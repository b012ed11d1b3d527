import { countGraphemes } from 'unicode-segmenter/grapheme';

import { accept, MAX_NAME_LENGTH, parseName, type Parsed } from '../validation';

const LONGEST = 50_000;

/** The form's rule, and also the blank-looking or heavily accented names that 1.0.0 stored. */
export function parseStoredName(text: string): Parsed<string> {
  const parsed = parseName(text);
  if (parsed.ok || text.length > LONGEST) return parsed;
  const isTidy = text !== '' && text === text.trim() && !/[\u0000-\u001f]/.test(text);
  return isTidy && countGraphemes(text) <= MAX_NAME_LENGTH ? accept(text) : parsed;
}
