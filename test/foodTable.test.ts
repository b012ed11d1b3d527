import { readFileSync } from 'node:fs';

import { foodFrom } from '@/lib/food';
import { plainName, tableFood } from '@/lib/foods/table';
import ROWS from '@/lib/foods/table.json';

import { buildTable, TABLE_FILE } from '../scripts/foods/buildTable';
import { readFoodLine } from '../scripts/foods/readList';
import { openWith, pantryOf } from './support/form';

test('the lists have no fault, and the table is the one that they give', () => {
  const { json, count, problems } = buildTable();
  expect(problems).toEqual([]);
  expect(count).toBeGreaterThanOrEqual(1200);
  expect(readFileSync(TABLE_FILE, 'utf8').split('\n')).toEqual(json.split('\n'));
});

describe('a line of a list', () => {
  const usda = new Map([
    ['1', 400],
    ['2', 50],
  ]);

  test('sums a recipe, and divides by its cooked weight', () => {
    expect(readFoodLine('Gruel | | 1*40 + 2*200 + water*60 = 260 | | | 200 | 3', usda)[2]).toBe(
      100,
    );
  });

  test.each([
    ['A | | 3 | | | 30 | 3', 'no row 3'],
    ['A | | 1 | 9 | | 30 | 3', 'density is out of bounds'],
    ['A | | 1 | | | 30 | 3 | drink', 'needs a density'],
    ['A | | 1 | | cup | 1 cup | 3', 'needs a density'],
    ['A | | 1 | | slice 9000 | 1 slice | 3', 'out of bounds'],
    ['A | | 1 | | can | 1 can | 3', 'size of "can" is out of bounds'],
    ['A | | 1 | | hunk 90 | 30 | 3', 'is no measure'],
    ['A | | 1 | | slice 30 | 1 bowl | 3', 'not one of its measures'],
    ['A | | 1*100 = 500 | | | 30 | 3', 'cooked weight'],
    ['A | | 1 | | | 30 | 3 | two forms', 'which form'],
  ])('"%s" is refused: %s', (line, problem) =>
    expect(() => readFoodLine(line, usda)).toThrow(problem),
  );
});

describe.each(['GB', 'US'])('in %s, every food', (region) => {
  const pantry = pantryOf({ region });
  const foods = ROWS.map((food) => tableFood(plainName({ food }, pantry.region), pantry.region));

  test('has a usual portion that one person would have', () => {
    const odd = foods
      .map(({ name, usual, basis }) => foodFrom(name, usual, basis))
      .filter(
        ({ calories, portionAmount }) =>
          !(calories >= 0 && calories <= 1500 && portionAmount <= 800),
      );
    expect(odd).toEqual([]);
  });

  test('is found again under the name that it is logged with', () => {
    expect(foods.filter((food) => pantry.foodsNamed(food.name)[0]?.name !== food.name)).toEqual([]);
  });

  test('is marked as one part of a list', () => {
    const form = openWith({ region });
    const misread = foods
      .map(({ name }) => [
        name,
        form
          .name(`${name}, 2 eggs`)
          .view()
          .foods.map((food) => food.name),
      ])
      .filter(([name, found]) => found.join() !== `${name},Egg`);
    expect(misread).toEqual([]);
  });
});
