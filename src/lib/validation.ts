// Each input's rule, from the text as typed to a value or a message that names the cause.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export type Parsed<T> = { ok: true; value: T } | { ok: false; message: string };

export interface Limits {
  min: number;
  max: number;
}

export const TARGET_LIMITS: Limits = { min: 500, max: 10_000 };
export const PERCENT_LIMITS: Limits = { min: 1, max: 100 };
export const CALORIE_LIMITS: Limits = { min: 0, max: 10_000 };
const MAX_PORTION = 100_000;
/** Pure fat has 900 kcal in 100 g, so more than this is a figure in kJ or for a whole pack. */
export const MAX_LABEL_CALORIES = 1000;
export const MAX_NAME_LENGTH = 80;
const MAX_SEARCH_LENGTH = 200;
/** In UTF-16 units. The longest emoji take about half of it. */
const MAX_CHARACTER_SIZE = 32;
/** Longer text is refused unread, so that a huge paste costs no time. */
export const MAX_NAME_TEXT = MAX_NAME_LENGTH * MAX_CHARACTER_SIZE;
const MAX_NUMBER_TEXT = 100;

export const accept = <T>(value: T): Parsed<T> => ({ ok: true, value });
export const refuse = (message: string): Parsed<never> => ({ ok: false, message });

/** Zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** Anything but spaces, controls, lone accents and the letters that are drawn blank. */
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
const SPACED_THOUSANDS = /^[1-9]\d{0,2}([\s'’٬]\d{3})+([.,]\d*)?$/;
const MARKED_THOUSANDS = /^[1-9]\d{0,2}([.,]\d{3})+$/;

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

/** ASCII digits and marks, without the separators that can only mean thousands. */
function tidyNumber(text: string): string {
  if (text.length > MAX_NUMBER_TEXT) return text;
  const ascii = Array.from(text.replace(INVISIBLE, '').trim(), toAsciiDigit)
    .join('')
    .replace(/[٫．。]/g, '.')
    .replace(/[،，]/g, ',');
  return SPACED_THOUSANDS.test(ascii) ? ascii.replace(/[\s'’٬]/g, '') : ascii;
}

function readDecimal(tidy: string, label: string): Parsed<number> {
  if (tidy.length > MAX_NUMBER_TEXT) return refuse(`${label} is too long`);
  if (/^[-−–][\d.,]/.test(tidy)) return refuse(`${label} can't be negative`);
  if (!/^[\d.,]*\d[\d.,]*$/.test(tidy)) return refuse(`${label} takes digits only`);
  if (!/^\d*[.,]?\d*$/.test(tidy)) return refuse(`${label} has more than one comma or point`);
  return accept(Number(tidy.replace(',', '.')));
}

function parseWhole(text: string, label: string, { min, max }: Limits): Parsed<number | null> {
  const tidy = tidyNumber(text);
  if (tidy === '') return accept(null);
  const read = readDecimal(MARKED_THOUSANDS.test(tidy) ? tidy.replace(/[.,]/g, '') : tidy, label);
  if (!read.ok) return read;
  if (!Number.isInteger(read.value)) return refuse(`${label} must be a whole number`);
  if (read.value < min || read.value > max) return refuse(`${label} must be from ${min} to ${max}`);
  return read;
}

const PORTION_FORM = 'Portion takes at most 2 decimals and no thousands separator';

/** An amount in a line, which may have any number of decimals: "0.355 l", "0.125 cup". */
export function parseNumber(text: string): Parsed<number> {
  const tidy = tidyNumber(text);
  if (tidy === '') return refuse('Portion required');
  const read = readDecimal(tidy, 'Portion');
  if (!read.ok) return read;
  // "1,000" is one to some people and a thousand to others.
  if (MARKED_THOUSANDS.test(tidy)) return refuse(PORTION_FORM);
  if (read.value === 0) return refuse('Portion must be more than 0');
  return read.value > MAX_PORTION ? refuse(`Portion can be at most ${MAX_PORTION}`) : read;
}

export function parsePortion(text: string): Parsed<number> {
  const read = parseNumber(text);
  return read.ok && /[.,]\d\d0*[1-9]/.test(tidyNumber(text)) ? refuse(PORTION_FORM) : read;
}

export function parseCalories(text: string): Parsed<number | null> {
  return parseWhole(text, 'Calories', CALORIE_LIMITS);
}

/** A label's calories in 100 g or ml. */
export function parseLabelCalories(text: string): Parsed<number | null> {
  const tidy = tidyNumber(text);
  if (tidy === '') return accept(null);
  const read = readDecimal(tidy, 'Calories');
  if (!read.ok) return read;
  if (MARKED_THOUSANDS.test(tidy) || /[.,]\d0*[1-9]/.test(tidy)) {
    return refuse('Calories per 100 take at most 1 decimal and no thousands separator');
  }
  return read.value > MAX_LABEL_CALORIES
    ? refuse(`Calories per 100 can be at most ${MAX_LABEL_CALORIES}. Is the figure in kJ?`)
    : read;
}

export function parseTarget(text: string): Parsed<number | null> {
  return parseWhole(text, 'Target', TARGET_LIMITS);
}

export function parsePercent(text: string): Parsed<number> {
  const read = parseWhole(text.trim().replace(/%$/, ''), 'Threshold', PERCENT_LIMITS);
  if (!read.ok) return read;
  return read.value === null ? refuse('Threshold required') : accept(read.value);
}

export function parseName(text: string): Parsed<string> {
  const tooLong = `Name can be at most ${MAX_NAME_LENGTH} characters`;
  if (text.length > MAX_NAME_TEXT) return refuse(tooLong);
  const name = text
    .replace(/[\s\u0000-\u001f\u007f]+/g, ' ')
    .trim()
    .normalize('NFC');
  if (!VISIBLE.test(name)) return refuse('Name required');
  if (name.length <= MAX_CHARACTER_SIZE) return accept(name);

  const characters = [...splitGraphemes(name)];
  if (characters.some(({ length }) => length > MAX_CHARACTER_SIZE)) {
    return refuse('Name has too many accents on one letter');
  }
  return characters.length > MAX_NAME_LENGTH
    ? refuse(`${tooLong}, and this is ${characters.length}`)
    : accept(name);
}

export function parseSearch(text: string): Parsed<string> {
  const search = text.trim();
  return search.length > MAX_SEARCH_LENGTH
    ? refuse(`A search can be at most ${MAX_SEARCH_LENGTH} characters`)
    : accept(search);
}
