import { favorite } from '@test/support/journal';

import { basisOf, foodFrom, portionLabel, scaleCalories } from './food';

const OATS = { calories: 300, amount: 250, unit: 'g', isLabel: false };

test.each([
  [125, 'g', 150],
  [0.5, 'kg', 600],
  [1, 'g', 1],
  [1.25, 'g', 2],
  [125, 'ml', null],
])('300 kcal per 250 g, at %d %s, is %j', (amount, unit, expected) => {
  expect(scaleCalories(OATS, amount, unit)).toBe(expected);
});

test('a food without a stored basis is its own, if it has calories', () => {
  expect([300, null].map((calories) => basisOf(favorite('Oats', 250, calories)))).toEqual([
    OATS,
    null,
  ]);
});

test('a basis is stored only if it says more than the food does', () => {
  const label = { ...OATS, amount: 100, isLabel: true };
  expect(foodFrom('Oats', 250, 'g', OATS)).toMatchObject({ calories: 300, basis: null });
  expect(foodFrom('Oats', 50, 'g', OATS)).toMatchObject({ calories: 60, basis: OATS });
  expect(foodFrom('Oats', 100, 'g', label)).toMatchObject({ calories: 300, basis: label });
  expect(foodFrom('Oats', 50, 'ml', OATS)).toMatchObject({ calories: null, basis: null });
});

test('litres are shown with a capital', () => {
  expect(portionLabel(favorite('Water', 1, null, { unit: 'l' }))).toBe('1 L');
});
