import fc from 'fast-check';

import { entry } from '@test/support/journal';
import { plusDays, SEED } from '@test/support/time';

import { MEALS } from './meals';
import { offersFor, tellingNames } from './repeat';

const TODAY = '2026-06-10';
const meal = (back, time, ...names) =>
  names.map((name) => entry(name, `${plusDays(TODAY, -back)}T${time}`));

function offersIn(meals, mealType, { day = TODAY, time = MEALS[mealType].usualTime } = {}) {
  const days = {};
  for (const food of meals.flat()) (days[food.dayKey] ??= []).push(food);
  return offersFor(days, day, { mealType, time }, 'Europe/Berlin');
}
const offered = (...args) =>
  offersIn(...args).map(({ foods }) => foods.map(({ name }) => name).join());

test('of three breakfasts eaten in turn, the right one is on offer each day', () => {
  const menus = [['Oats', 'Coffee'], ['Eggs', 'Toast', 'Coffee'], ['Skyr']];
  const meals = Array.from({ length: 17 }, (_, back) => meal(back, '08:00', ...menus[back % 3]));
  for (let back = 0; back < 14; back++) {
    const day = plusDays(TODAY, -back);
    expect(offered(meals.slice(back + 1), 'breakfast', { day })).toContain(menus[back % 3].join());
  }
});

test('meals with the same foods are one offer, with the newest portions', () => {
  const meals = [meal(1, '08:00', 'Oats', 'Tea'), meal(2, '08:00', 'tea', 'Oats', 'Tea')];
  expect(offersIn(meals, 'breakfast')).toEqual([
    { day: '2026-06-09', mealType: 'breakfast', foods: meals[0] },
  ]);
});

test('a meal is offered for 14 days, and never on a day before it was eaten', () => {
  const meals = [meal(15, '08:00', 'Old'), meal(14, '08:00', 'Oats'), meal(-1, '08:00', 'Later')];
  expect(offered(meals, 'breakfast')).toEqual(['Oats']);
});

describe('leftovers', () => {
  const lunches = ['Wrap', 'Soup', 'Salad', 'Pie'].map((name, n) => meal(n + 1, '12:30', name));

  test("lunch offers last night's dinner after its own three, and no older dinner", () => {
    const own = ['Wrap', 'Soup', 'Salad'];
    expect(offered([...lunches, meal(1, '19:00', 'Chili')], 'lunch')).toEqual([...own, 'Chili']);
    expect(offered([...lunches, meal(2, '19:00', 'Chili')], 'lunch')).toEqual(own);
  });

  test("dinner offers that day's lunch, and breakfast offers none", () => {
    const meals = [...lunches, meal(0, '12:30', 'Curry'), meal(1, '19:00', 'Chili')];
    expect(offered(meals, 'dinner')).toEqual(['Chili', 'Curry']);
    expect(offered(meals, 'breakfast')).toEqual([]);
  });

  test('they are not offered twice', () => {
    expect(offered([meal(1, '19:00', 'Soup'), lunches[1]], 'lunch')).toEqual(['Soup']);
  });
});

describe('one food far from its meal’s time', () => {
  const usual = [1, 2, 3].map((back) => meal(back, '08:00', 'Oats', 'Coffee'));
  const crisps = meal(0, '00:20', 'Crisps');

  test('leaves the usual breakfast on offer, that morning and the next', () => {
    expect(offered([...usual, crisps], 'breakfast')).toEqual(['Oats,Coffee']);
    expect(offered([...usual, crisps], 'breakfast', { day: '2026-06-11' })).toContain(
      'Oats,Coffee',
    );
  });

  test('takes the place of none of three real meals', () => {
    const three = ['Oats', 'Eggs', 'Skyr'].map((name, n) => meal(n + 1, '08:00', name));
    expect(offered([...three, crisps], 'breakfast', { day: '2026-06-11' })).toEqual([
      'Oats',
      'Eggs',
      'Skyr',
    ]);
  });

  test.each([
    ['04:59', ['Crisps'], '08:00', 1],
    ['05:00', ['Crisps'], '08:00', 0],
    ['04:59', ['Crisps'], '05:30', 0],
    ['10:00', ['Crisps'], '05:30', 1],
    ['00:20', ['Crisps', 'Cola'], '08:00', 0],
  ])('at %s, %j leaves a breakfast usually at %s with %d offers', (at, names, time, count) => {
    expect(offered([...usual, meal(0, at, ...names)], 'breakfast', { time })).toHaveLength(count);
  });
});

test('the foods that tell offers apart are named first', () => {
  const meals = [meal(1, '08:00', 'Coffee', 'Oats', 'Milk'), meal(2, '08:00', 'Coffee', 'Eggs')];
  const offers = offersIn(meals, 'breakfast');
  expect(offers.map((offer) => tellingNames(offer, offers).join())).toEqual([
    'Oats,Milk,Coffee',
    'Eggs,Coffee',
  ]);
});

test('the offers are the newest three different meals of the last 14 days', () => {
  const menus = fc.array(fc.subarray(['Eggs', 'Oats', 'Tea']), { maxLength: 18, size: 'max' });
  const property = fc.property(menus, (byDay) => {
    const meals = byDay.map((names, n) => meal(n + 1, '08:00', ...names));
    const different = new Set(byDay.slice(0, 14).map(String).filter(Boolean));
    expect(offered(meals, 'breakfast')).toEqual([...different].slice(0, 3));
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});
