import { entry } from '@test/support/journal';

import { lastMealBefore } from './repeat';

const DAYS = {
  '2026-12-20': [entry('Toast', '2026-12-20T08:00')],
  '2026-12-30': [
    entry('Oats', '2026-12-30T08:00'),
    entry('Coffee', '2026-12-30T08:10'),
    entry('Soup', '2026-12-30T12:00'),
  ],
  '2026-12-31': [entry('Wrap', '2026-12-31T12:00')],
};

test.each([
  ['is whole and in order, past days without it', '2027-01-02', 'breakfast', ['Oats', 'Coffee']],
  ['is the latest', '2027-01-02', 'lunch', ['Wrap']],
  ['is never of the day itself, or later', '2026-12-30', 'breakfast', ['Toast']],
  ['may be 14 days old', '2027-01-14', 'lunch', ['Wrap']],
  ['is never 15 days old', '2027-01-15', 'lunch', []],
  ['is never another meal', '2027-01-02', 'dinner', []],
])('the meal to repeat %s', (_, day, mealType, names) => {
  expect(lastMealBefore(DAYS, day, mealType).map(({ name }) => name)).toEqual(names);
});
