import { MEAL_TYPES } from '@/types/journal.types';
import { entry } from '@test/support/journal';
import { clockAt } from '@test/support/time';

import { mealsOfDay, mealToFill } from './dayMeals';
import { completeReminders } from './meals';

const [BEFORE, PAST, TODAY] = ['2026-06-08', '2026-06-09', '2026-06-10'];
const at = (day, ...times) => ({ [day]: times.map((time) => entry(time, `${day}T${time}`)) });
const FULL = at(BEFORE, '08:00', '12:30', '19:00', '22:00');

const listed = (facts) =>
  mealsOfDay(
    { day: TODAY, days: FULL, shown: MEAL_TYPES, present: 'lunch', ...facts },
    completeReminders([]),
    clockAt(`${TODAY}T12:00Z`),
  ).map(({ mealType, offers }) => `${mealType} ${offers.length}`);

test('an empty today lists the meals whose time has come, with or without an offer', () => {
  expect(listed()).toEqual(['breakfast 1', 'lunch 1']);
  expect(listed({ days: {}, present: 'snack' })).toEqual(['breakfast 0', 'lunch 0', 'dinner 0']);
});

test('a day with an entry lists every meal, and offers none before its time', () => {
  expect(listed({ days: { ...FULL, ...at(TODAY, '08:00') } })).toEqual([
    'breakfast 0',
    'lunch 1',
    'dinner 0',
    'snack 0',
  ]);
});

test('a past day lists every meal that is not hidden, and offers no snacks', () => {
  expect(listed({ day: PAST, shown: ['dinner', 'snack'] })).toEqual(['dinner 1', 'snack 0']);
});

test.each([
  ['the first empty meal', at(PAST, '08:00'), MEAL_TYPES, 'lunch'],
  ['lunch, if breakfast is hidden', {}, ['lunch', 'dinner', 'snack'], 'lunch'],
  [
    "the clock's meal, once all are logged",
    at(PAST, '08:00', '12:30', '19:00'),
    MEAL_TYPES,
    undefined,
  ],
  ["a meal on show, if the clock's is hidden", at(PAST, '12:30'), ['lunch', 'snack'], 'snack'],
  ["the clock's meal, if all are hidden", {}, [], undefined],
])('"+" on a past day opens %s', (_, days, shown, meal) => {
  expect(mealToFill({ day: PAST, days, shown, present: 'breakfast' })).toBe(meal);
});
