import fc from 'fast-check';

import { SEED } from '@test/support/time';

import { parseCalories, parseName, parsePercent, parsePortion, parseTarget } from './validation';

const value = (expected) => ({ ok: true, value: expected });
const refusal = (cause) => ({ ok: false, message: expect.stringContaining(cause) });

test.each([
  ['N1', '0,25', 0.25],
  ['N1', '0.25', 0.25],
  ['N1', '.25', 0.25],
  ['N1', ' 0.25 ', 0.25],
  ['N2', '١٥٠٫٥', 150.5],
  ['N7', '0.07', 0.07],
  ['N7', '1.1', 1.1],
  ['N7', '19.99', 19.99],
  ['N7', '100000', 100000],
  ['a trailing zero', '0.250', 0.25],
  ['an unfinished decimal', '15.', 15],
  ['spaced thousands', '1 000,5', 1000.5],
  ['full width', '１２．５', 12.5],
  ['a direction mark', '\u200f250', 250],
])('%s: portion "%s" is %d', (_, text, expected) =>
  expect(parsePortion(text)).toEqual(value(expected)),
);

test.each([
  ['N3', '1,000', 'at most 2 decimals and no thousands separator'],
  ['N3', '1.234', 'at most 2 decimals and no thousands separator'],
  ['N5', '0', 'more than 0'],
  ['N5', '12abc', 'digits only'],
  ['N5', '100000.01', 'at most 100000'],
  ['empty', ' ', 'Portion required'],
  ['too fine', '0.001', 'at most 2 decimals'],
  ['a lone point', '.', 'digits only'],
  ['two marks', '1.2.3', 'more than one'],
  ['a fraction', '1½', 'digits only'],
  ['two numbers', '1 5', 'digits only'],
])('%s: portion "%s" is refused', (_, text, cause) =>
  expect(parsePortion(text)).toEqual(refusal(cause)),
);

test.each(['1,200', '1.200', '1 200', '1\u202f200', "1'200", '١٬٢٠٠', '1200.0'])(
  'N4: "%s" is 1200',
  (text) => {
    expect([parseCalories(text), parseTarget(text)]).toEqual([value(1200), value(1200)]);
  },
);

test('N2, N6: other digits, zero and nothing are calories', () => {
  expect(['۲۰۰', '0', ''].map(parseCalories)).toEqual([200, 0, null].map(value));
});

test.each([
  ['12,5', 'whole number'],
  ['0.500', 'whole number'],
  ['-5', 'negative'],
  ['1e3', 'digits only'],
  ['10001', 'from 0 to 10000'],
])('N5: calories "%s" are refused', (text, cause) =>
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

test('N8: a name is counted in the characters that a person sees', () => {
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
