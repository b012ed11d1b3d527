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
  expect(foodFrom('Oats', { portionAmount: 250, unit: 'g' }, OATS)).toMatchObject({
    calories: 300,
    basis: null,
  });
  expect(foodFrom('Oats', { portionAmount: 50, unit: 'g' }, OATS)).toMatchObject({
    calories: 60,
    basis: OATS,
  });
  expect(foodFrom('Oats', { portionAmount: 100, unit: 'g' }, label)).toMatchObject({
    calories: 300,
    basis: label,
  });
  expect(foodFrom('Oats', { portionAmount: 50, unit: 'ml' }, OATS)).toMatchObject({
    calories: null,
    basis: null,
  });
});

test('litres are shown with a capital', () => {
  expect(portionLabel(favorite('Water', 1, null, { unit: 'l' }))).toBe('1 L');
});

test.each([
  [2, 'large', '2 large · 100 g'],
  [1 / 3, 'cup', '⅓ cup · 100 g'],
  [1.5, 'small glass', '1½ small glasses · 100 g'],
  [3, 'leaf', '3 leaves · 100 g'],
  [2.2, 'oz', '2.2 oz · 100 g'],
  [4, null, '4 × 25 g · 100 g'],
])('%d of %s is shown as %s', (count, name, shown) => {
  expect(portionLabel(favorite('Oats', 100, null, { measure: { count, name } }))).toBe(shown);
});
