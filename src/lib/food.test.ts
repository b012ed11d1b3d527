import { favorite } from '@test/support/journal';

import { isSameFavorite, scaleCalories, sortFavorites } from './food';

test.each([
  [125, 'g', 150],
  [0.5, 'kg', 600],
  [1, 'g', 1],
  [125, 'ml', 300],
])('300 kcal per 250 g, at %d %s, is %d', (amount, unit, expected) => {
  expect(scaleCalories(favorite('Oats', 250, 300), amount, unit)).toBe(expected);
});

test('the same favorite ignores case, but not accents, amount or unit', () => {
  const pate = favorite('Pâté', 50, 160);
  const others = [
    { name: 'PÂTÉ', calories: 1 },
    { name: 'Pate' },
    { portionAmount: 51 },
    { unit: 'ml' },
  ];
  expect(others.map((other) => isSameFavorite(pate, { ...pate, ...other }))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test('favorites sort by use, then by name', () => {
  const list = ['Fig', 'éclair', 'Date roll', 'Date'].map((name) => favorite(name, 1, 1));
  const sorted = sortFavorites([...list, favorite('Zest', 1, 1, { useCount: 1 })]);
  expect(sorted.map(({ name }) => name)).toEqual(['Zest', 'Date', 'Date roll', 'éclair', 'Fig']);
});
