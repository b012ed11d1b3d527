// Reads a whole entry out of one line of text, such as "oats 60 g 230".
import { UNITS, type Unit } from '@/types/journal.types';

import { MAX_NAME_TEXT } from '../validation';

/** Each part as it was typed, for its field's own rule to judge. */
export interface Line {
  name: string;
  portion: string;
  unit: Unit;
  /** Empty if the line gives none. */
  calories: string;
}

/** Spelled out too, as dictation writes them. */
const SPELLINGS: Record<Unit, string> = {
  g: 'g|gr|gms?|grams?|grammes?',
  kg: 'kgs?|kilos?|kilograms?|kilogrammes?',
  ml: 'mls?|millilit(?:er|re)s?',
  l: 'l|ltrs?|lit(?:er|re)s?',
};
const MARK = ".,٫٬．。،，'’";
const AMOUNT = `[-−]?[.,]?\\p{Nd}[\\p{Nd}${MARK}]*`;
const CALORIES = `[-−]?\\p{Nd}(?:[\\p{Nd}${MARK} ]*\\p{Nd})?`;
const UNIT = UNITS.map((unit) => `(${SPELLINGS[unit]})`).join('|');
const ENERGY = 'kcals?|cals?|(?:kilo)?calories?';
const ENDING = new RegExp(
  ` (${AMOUNT}) ?(?:${UNIT})(?:[.,;]? (?:[-–] )?(${CALORIES})(?: ?(?:${ENERGY}))?)?[.,]?$`,
  'iu',
);

/** Null unless the text ends in an amount with its unit, and then perhaps calories. */
export function readLine(text: string): Line | null {
  if (text.length > MAX_NAME_TEXT) return null;
  const tidy = text.replace(/\s+/g, ' ').trim();
  const match = ENDING.exec(tidy);
  if (!match) return null;

  const [, portion = '', ...rest] = match;
  const unit = UNITS.find((_, index) => rest[index] !== undefined);
  const name = tidy.slice(0, match.index).replace(/ ?[,;:–-]$/, '');
  return unit ? { name, portion, unit, calories: rest[UNITS.length] ?? '' } : null;
}
