import { entry, favorite } from '@test/support/journal';

import { habitsOf, indexSuggestions, knownFood, suggest, USUAL_WINDOW } from './suggestions';

const indexOf = (favorites, entries) =>
  indexSuggestions(favorites, habitsOf(entries.slice(0, USUAL_WINDOW)), habitsOf(entries));
const lunch = (name, more) => entry(name, '2026-06-10T12:00', 100, more);
const labels = (foods) =>
  foods.map((food) => `${food.name} ${food.portionAmount}${food.favorite ? '*' : ''}`);

test('an empty name gives the foods most often logged for the meal', () => {
  const index = indexOf(
    [favorite('Soup', 100, 90)],
    [lunch('Wrap'), lunch('Soup'), lunch('soup'), entry('Oats', '2026-06-10T08:00')],
  );
  expect(labels(suggest(index, ' ', 'lunch'))).toEqual(['Soup 100*', 'Wrap 100']);
  expect(labels(suggest(index, '', 'breakfast'))).toEqual(['Oats 100']);
});

test("this month's habit outranks a bigger one of last year", () => {
  const times = (count, make) => Array.from({ length: count }, make);
  const entries = [
    ...times(5, () => lunch('Wrap')),
    ...times(1000, () => entry('Oats', '2026-06-10T08:00')),
    ...times(50, () => lunch('Soup')),
  ];
  expect(suggest(indexOf([], entries), '', 'lunch')[0].name).toBe('Wrap');
});

test('typing gives every matching favorite, then other names once each, word starts first', () => {
  const index = indexOf(
    [
      favorite('Oatmeal', 250, 300),
      favorite('Oatmeal', 400, 480, { useCount: 2 }),
      favorite('Tea', 1, 1),
    ],
    [
      lunch('Goat cheese'),
      lunch('Oatmeal'),
      lunch('Iced OAT milk', { portionAmount: 330 }),
      lunch('iced oat milk'),
    ],
  );
  expect(labels(suggest(index, 'oat', 'dinner'))).toEqual([
    'Oatmeal 400*',
    'Oatmeal 250*',
    'Iced OAT milk 330',
    'Goat cheese 100',
  ]);
});

test('the next food of the usual breakfast comes first, and those eaten last', () => {
  const meal = ['Oats', 'Milk', 'Banana', 'Coffee'].map((name) => entry(name, '2026-06-09T08:00'));
  const rare = Array.from({ length: 20 }, (_, n) => entry(`Bun ${n}`, '2026-06-08T08:00'));
  const names = (entries, eaten) =>
    suggest(indexOf([], [...entries].reverse()), '', 'breakfast', eaten).map(({ name }) => name);
  for (const [count, { name }] of meal.entries()) {
    expect(names([...rare, ...meal, ...meal], meal.slice(0, count))[0]).toBe(name);
  }
  expect(names(meal, [{ name: 'OATS' }])).toEqual(['Milk', 'Banana', 'Coffee', 'Oats']);
});

test('200 matching favorites give 12 suggestions', () => {
  const favorites = Array.from({ length: 200 }, (_, n) => favorite(`Bar ${n}`, 50, 200));
  expect(suggest(indexOf(favorites, []), 'b', 'snack')).toHaveLength(12);
});

describe('a food last logged without calories', () => {
  const milk = (portionAmount, calories, unit = 'ml') =>
    lunch('Milk', { portionAmount, calories, unit });
  const offered = (favorites, entries) => suggest(indexOf(favorites, entries), 'mil', 'lunch');

  test.each([0, USUAL_WINDOW])('takes them from an entry %d further back', (count) => {
    const between = Array.from({ length: count }, () => lunch('Wrap'));
    expect(
      offered([], [milk(200, null), ...between, milk(250, 150), milk(250, 999)]),
    ).toMatchObject([
      { portionAmount: 200, unit: 'ml', calories: 120, basis: { calories: 150, amount: 250 } },
    ]);
  });

  test('takes them as a favorite too', () => {
    expect(offered([favorite('Milk', 0.5, null, { unit: 'l' })], [milk(250, 150)])).toMatchObject([
      { portionAmount: 0.5, unit: 'l', calories: 300, favorite: { calories: null } },
    ]);
  });

  test('takes the portion with them, if that was of the other measure', () => {
    expect(offered([], [milk(200, null, 'g'), milk(250, 150)])).toMatchObject([
      { portionAmount: 250, unit: 'ml', calories: 150 },
    ]);
  });
});

test('a known food has the whole name, and accents decide between two', () => {
  const index = indexOf([], [lunch('Pâte', { calories: 280 }), lunch('Pâté', { calories: 320 })]);
  const found = ['pâté', 'PÂTE', 'pate', 'pât'].map((name) => knownFood(index, name)?.calories);
  expect(found).toEqual([320, 280, 280, undefined]);
});
