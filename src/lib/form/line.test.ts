import fc from 'fast-check';

import { SEED } from '@test/support/time';

import { readLine } from './line';

const SPELLED = {
  g: ['g', 'G', 'gr', 'gram', 'grams', 'grammes'],
  kg: ['kg', 'Kg', 'kilo', 'kilograms'],
  ml: ['ml', 'mL', 'millilitres', 'milliliter'],
  l: ['l', 'L', 'litre', 'liters'],
};
const WORDS = ['oats', 'eggs', 'mg', 'kJ', 'oz', 'x', 'kcal', 'é', '🍕', '\ud83c'];
const NUMBERS = ['2', '60', '0,33', '1.5', '1,000', '٢٥', '-', '/', ',', '.'];
const textOf = (pieces) =>
  fc
    .array(fc.tuple(fc.constantFrom(...pieces), fc.constantFrom(' ', ' ', '', '\n')), {
      maxLength: 7,
    })
    .map((parts) => parts.flat().join(''));

test('text without a unit is only a name', () => {
  const property = fc.property(textOf([...WORDS, ...NUMBERS]), (text) => readLine(text) === null);
  fc.assert(property, { seed: SEED, numRuns: 5000 });
});

test('any text is read without a throw, and an amount is only taken whole, with its unit', () => {
  let read = 0;
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    textOf([...WORDS, ...NUMBERS, ...NUMBERS, ...Object.values(SPELLED).flat()]),
  );
  const property = fc.property(anyText, (text) => {
    const line = readLine(text);
    if (!line) return;
    read++;
    const tidy = text.split(/\s+/).join(' ').trim();
    const [before, after] = [line.name, tidy.slice(line.name.length)];
    const [, amount, word, rest] = /^ ?[,-]? ([^a-z ]+) ?([a-z]+)(.*)$/i.exec(after);
    expect([tidy.startsWith(before), amount]).toEqual([true, line.portion]);
    expect(word.toLowerCase()).toMatch({ g: /^g/, kg: /^k[gi]/, ml: /^m[li]/, l: /^l/ }[line.unit]);
    expect(rest.replace(/\P{Nd}/gu, '')).toBe(line.calories.replace(/\P{Nd}/gu, ''));
  });
  fc.assert(property, { seed: SEED, numRuns: 20_000 });
  expect(read).toBeGreaterThan(100);
});

test('a line is read back as it was put together', () => {
  const spellings = Object.entries(SPELLED).flatMap(([unit, words]) =>
    words.map((word) => [unit, word]),
  );
  const property = fc.property(
    fc.constantFrom('oats', '7 Up', 'Omega 3', 'Cola 330 ml can', '2% milk'),
    fc.integer({ min: 1, max: 99_999 }).map((hundredths) => String(hundredths / 100)),
    fc.constantFrom('', ' '),
    fc.constantFrom(...spellings),
    fc.option(fc.nat(10_000).map(String), { nil: '' }),
    fc.constantFrom('', 'kcal', ' Calories'),
    (name, portion, gap, [unit, word], calories, energy) => {
      const text = `${name} ${portion}${gap}${word} ${calories && calories + energy}`;
      expect(readLine(text)).toEqual({ name, portion, unit, calories });
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test('text too long to be a name is not read', () => {
  expect(readLine(`oats ${'1 '.repeat(500_000)}g`)).toBeNull();
});
