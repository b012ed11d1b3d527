import { favorite } from '@test/support/journal';

import { exactFavorite, isSameFavorite, mergeFavorite, sortFavorites } from './favorites';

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

test('a food is a favorite only with the same calories too', () => {
  const pizza = favorite('Pizza', 400, 1000);
  const found = [1000, 900, null].map((calories) =>
    exactFavorite([pizza], { ...pizza, name: 'pizza', calories }),
  );
  expect(found).toEqual([pizza, undefined, undefined]);
});

describe('merging favorites', () => {
  const basis = { calories: 250, amount: 100, unit: 'g', isLabel: true };
  const kept = favorite('Pizza', 400, 1000, {
    basis,
    mealType: 'dinner',
    useCount: 3,
    lastUsedAt: '2026-06-09T10:00:00.000Z',
  });

  test('replaces nothing known by nothing', () => {
    expect(mergeFavorite(kept, favorite('pizza', 400, null))).toEqual({ ...kept, name: 'pizza' });
  });

  test('takes new calories with their basis, zero too, and adds up the uses', () => {
    const update = favorite('Pizza', 400, 0, {
      mealType: 'lunch',
      useCount: 2,
      lastUsedAt: '2026-06-10T10:00:00.000Z',
    });
    expect(mergeFavorite(kept, update)).toEqual({ ...update, id: kept.id, useCount: 5 });
    expect(mergeFavorite(update, kept).lastUsedAt).toBe(update.lastUsedAt);
  });
});
