import fc from 'fast-check';

import { SEED } from '@test/support/time';

import {
  parseCalories,
  parseLabelCalories,
  parseName,
  parsePercent,
  parsePortion,
  parseSearch,
  parseTarget,
} from './validation';

const value = (expected) => ({ ok: true, value: expected });
const refusal = (cause) => ({ ok: false, message: expect.stringContaining(cause) });

test.each([
  ['0,25', 0.25],
  ['0.25', 0.25],
  ['.25', 0.25],
  [' 0.25 ', 0.25],
  ['١٥٠٫٥', 150.5],
  ['0.07', 0.07],
  ['1.1', 1.1],
  ['19.99', 19.99],
  ['100000', 100000],
  ['0.250', 0.25],
  ['15.', 15],
  ['1 000,5', 1000.5],
  ['１２．５', 12.5],
  ['\u200f250', 250],
])('the portion "%s" is %d', (text, expected) =>
  expect(parsePortion(text)).toEqual(value(expected)),
);

test.each([
  ['1,000', 'at most 2 decimals and no thousands separator'],
  ['1.234', 'at most 2 decimals and no thousands separator'],
  ['0', 'more than 0'],
  ['12abc', 'digits only'],
  ['100000.01', 'at most 100000'],
  [' ', 'Portion required'],
  ['0.001', 'at most 2 decimals'],
  ['.', 'digits only'],
  ['1.2.3', 'more than one'],
  ['1½', 'digits only'],
  ['1 5', 'digits only'],
])('the portion "%s" is refused: %s', (text, cause) =>
  expect(parsePortion(text)).toEqual(refusal(cause)),
);

test.each(['1,200', '1.200', '1 200', '1\u202f200', "1'200", '١٬٢٠٠', '1200.0'])(
  '"%s" is 1200 as calories and as a target',
  (text) => {
    expect([parseCalories(text), parseTarget(text)]).toEqual([value(1200), value(1200)]);
  },
);

test('other digits, zero and nothing are calories', () => {
  expect(['۲۰۰', '0', ''].map(parseCalories)).toEqual([200, 0, null].map(value));
});

test.each([
  ['12,5', 'whole number'],
  ['0.500', 'whole number'],
  ['-5', 'negative'],
  ['1e3', 'digits only'],
  ['10001', 'from 0 to 10000'],
])('calories "%s" are refused', (text, cause) =>
  expect(parseCalories(text)).toEqual(refusal(cause)),
);

test('the target and the threshold keep to their limits', () => {
  expect(['500', '10000', ''].map(parseTarget)).toEqual([500, 10000, null].map(value));
  expect(['499', '10001'].map(parseTarget)).toEqual(Array(2).fill(refusal('from 500 to 10000')));
  expect(['1', '100', '85 %'].map(parsePercent)).toEqual([1, 100, 85].map(value));
  expect(['0', '101', ''].map(parsePercent)).toEqual(
    ['1 to 100', '1 to 100', 'required'].map(refusal),
  );
});

test('a name is counted in the characters that a person sees', () => {
  const eighty = `${'a'.repeat(77)}🍕👨‍👩‍👧🇮🇹`;
  expect(parseName(eighty)).toEqual(value(eighty));
  expect(parseName(`${eighty}b`)).toEqual(refusal('at most 80 characters, and this is 81'));
  expect(['   ', '\u200b'].map(parseName)).toEqual(Array(2).fill(refusal('Name required')));
  expect(parseName(' The\u0301\n\0 vert ')).toEqual(value('Thé vert'));
});

test('any portion reads the same in any digits, with either mark', () => {
  const script = fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0xff10);
  const property = fc.property(
    fc.integer({ min: 1, max: 10_000_000 }),
    script,
    fc.constantFrom('.', ',', '٫'),
    (hundredths, zero, mark) => {
      const typed = String(hundredths / 100).replace(/./g, (c) =>
        c === '.' ? mark : String.fromCharCode(zero + Number(c)),
      );
      expect(parsePortion(` ${typed}`)).toEqual(value(hundredths / 100));
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test('whatever is accepted is within the rules', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'001259., -e'), maxLength: 9 });
  const property = fc.property(typed, (text) => {
    const { value: portion = 1 } = parsePortion(text);
    expect(String(portion)).toMatch(/^\d+(\.\d\d?)?$/);
    expect(portion > 0 && portion <= 100_000).toBe(true);
    expect(String(parseCalories(text).value ?? 0)).toMatch(/^(\d{1,4}|10000)$/);
  });
  fc.assert(property, { seed: SEED, numRuns: 3000 });
});

test("a label's figure takes one decimal", () => {
  expect(['52,5', '52.50', '0', '1000', ' '].map(parseLabelCalories)).toEqual(
    [52.5, 52.5, 0, 1000, null].map(value),
  );
  expect(['52.55', '1,000', '1560', '-1'].map(parseLabelCalories)).toEqual(
    ['at most 1 decimal', 'no thousands separator', 'kJ', 'negative'].map(refusal),
  );
});

test.each([
  ['a portion', parsePortion, 'Portion is too long'],
  ['calories', parseCalories, 'Calories is too long'],
  ["a label's figure", parseLabelCalories, 'Calories is too long'],
  ['a target', parseTarget, 'Target is too long'],
  ['a threshold', parsePercent, 'Threshold is too long'],
  ['a name', parseName, 'Name can be at most 80 characters'],
  ['a search', parseSearch, 'A search can be at most 200 characters'],
])('a megabyte pasted as %s is refused, and not echoed', (_, parse, message) => {
  expect(parse(`${'1'.repeat(1e6)}x`)).toEqual({ ok: false, message });
});

test('a letter under a pile of accents is refused', () => {
  expect(parseName(`a${'\u0301'.repeat(20_000)}`)).toEqual(refusal('at most 80 characters'));
  expect(parseName(`a${'\u0301'.repeat(200)}`)).toEqual(refusal('too many accents'));
  expect(parseName('Phở bò')).toEqual(value('Phở bò'));
});

test.each(['3164', '2800', '00ad', 'ffa0', '115f', 'feff', '0301'])(
  'U+%s alone is no name',
  (code) => {
    const blank = String.fromCodePoint(parseInt(code, 16));
    expect([blank, `${blank} ${blank}`].map(parseName)).toEqual(
      Array(2).fill(refusal('Name required')),
    );
  },
);
