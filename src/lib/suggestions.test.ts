import { entry, favorite } from '@test/support/journal';

import { indexSuggestions, suggest } from './suggestions';

const lunch = (name, more) => entry(name, '2026-06-10T12:00', 100, more);
const labels = (foods) =>
  foods.map((food) => `${food.name} ${food.portionAmount}${food.favorite ? '*' : ''}`);

test('an empty name gives the foods most often logged for the meal', () => {
  const index = indexSuggestions(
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
  expect(suggest(indexSuggestions([], entries), '', 'lunch')[0].name).toBe('Wrap');
});

test('typing gives every matching favorite, then other names once each, word starts first', () => {
  const index = indexSuggestions(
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
