import fc from 'fast-check';

import { SEED } from '@test/support/time';

import { readLine } from './readLine';

const KNOWN = ['7 up', 'mac and cheese', '3 bean salad', 'pound cake', 'rice, cooked'];
const isKnown = (name) => KNOWN.includes(name.toLowerCase());
const oneOf = fc.constantFrom;

const SPELLED = {
  g: ['g', 'G', 'gr', 'gram', 'grams', 'grammes'],
  kg: ['kg', 'Kg', 'kilo', 'kilograms'],
  ml: ['ml', 'mL', 'millilitres', 'milliliter'],
  l: ['l', 'L', 'litre', 'liters'],
};
const number = fc.oneof(
  fc
    .tuple(fc.integer({ min: 1, max: 99_999 }), oneOf('.', ','), oneOf('', ' '))
    .map(([hundredths, mark, gap]) => [
      String(hundredths / 100).replace('.', mark) + gap,
      hundredths / 100,
    ]),
  oneOf(
    ['1/2 ', 0.5],
    ['1 1/4 ', 1.25],
    ['2½ ', 2.5],
    ['half a ', 0.5],
    ['three quarters of a ', 0.75],
    ['two ', 2],
    ['two hundred and fifty ', 250],
    ['one and a half ', 1.5],
    ['a dozen ', 12],
  ),
);
const amount = fc.oneof(
  fc
    .tuple(
      number,
      oneOf(
        ...Object.entries(SPELLED).flatMap(([unit, words]) => words.map((word) => [word, unit])),
      ),
    )
    .map(([[text, value], [word, unit]]) => [
      text + word,
      { kind: 'metric', value, unit, measure: null },
    ]),
  fc
    .tuple(
      number,
      oneOf(
        ['cups', 'cup'],
        ['fl. oz', 'fl oz'],
        ['Tablespoons', 'tbsp'],
        ['large glasses', 'large glass'],
        ['slice', 'slice'],
      ),
    )
    .map(([[text, count], [word, name]]) => [text + word, { kind: 'measure', count, name }]),
);
const energy = fc.oneof(
  fc.constant(['', null]),
  fc
    .tuple(fc.integer({ min: 100, max: 9999 }), oneOf('#kcal', '# Calories', '(# cal)'))
    .map(([figure, form]) => [
      form.replace('#', figure),
      { field: 'calories', text: String(figure) },
    ]),
  fc
    .tuple(fc.integer({ min: 100, max: 900 }), oneOf('#/100', '# kcal per 100'))
    .map(([figure, form]) => [
      form.replace('#', figure),
      { field: 'per100', text: String(figure) },
    ]),
);

test('a food that is written in any order is read back', () => {
  const property = fc.property(
    oneOf(
      'oats',
      'Müsli',
      '7 Up',
      '2% milk',
      'Mac and cheese',
      '3 bean salad',
      'pound cake',
      'Rice, cooked',
      'half fat butter',
      'stew (lamb, beans)',
      'V8',
      '寿司',
    ),
    amount,
    energy,
    fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
    oneOf(' ', ', ', '. ', ' - ', '  '),
    (name, [amountText, amount], [energyText, energy], order, gap) => {
      const text = order
        .map((place) => [name, amountText, energyText][place])
        .filter(Boolean)
        .join(gap);
      expect([text, readLine(text, isKnown)]).toMatchObject([
        text,
        { kind: 'reading', name, amount, energy },
      ]);
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 5000 });
});

const PIECES = [
  ...'oats eggs 7 Up mac and cheese with + , , . ( ) / - x of a half two hundred per 100 g g ml l kcal kJ cup large slice % é 🍕 \ud83c constructor'.split(
    ' ',
  ),
  ...['2', '60', '0,33', '1.5', '1,000', '٢٥', '½', '0', '\n'],
];
const anyLine = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc
    .array(fc.tuple(oneOf(...PIECES), oneOf(' ', ' ', '')), { maxLength: 12, size: 'max' })
    .map((parts) => parts.flat().join('')),
);

test('any text is read without a throw, into usable figures, and loses no food', () => {
  const seen = new Set();
  const count = (text) => text.match(/oats|eggs|cheese/g)?.length ?? 0;
  const property = fc.property(anyLine, (text) => {
    const line = readLine(text, isKnown);
    const parts = line.parts ?? [line];
    seen.add(line.kind);
    for (const { amount } of parts)
      if (amount) expect(amount.value ?? amount.count).toBeGreaterThanOrEqual(0);
    expect(
      count(parts.map((part) => part.name ?? text.slice(part.start, part.end)).join(' ')),
    ).toBe(count(text));
  });
  fc.assert(property, { seed: SEED, numRuns: 10_000 });
  expect([...seen].sort()).toEqual(['list', 'reading', 'unread']);
});

test.each(['1 ', 'a and ', '2 g, ', '( ', 'half a '])(
  'the look-ups grow no faster than a line of "%s"',
  (piece) => {
    const asked = (times) => {
      let letters = 1;
      readLine(piece.repeat(times), (name) => ((letters += name.length), false));
      return letters;
    };
    expect(asked(80) - asked(60)).toBeLessThanOrEqual(asked(60) - asked(40));
  },
);
