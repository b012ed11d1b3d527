import { stored } from '@test/fakes/disk';
import { favorite } from '@test/support/journal';
import { prepare } from '@test/support/stores';
import { useUndos } from '@/stores/undo.store';

import { newFavorite, removeFavorite, saveFavorite } from './favorite.actions';
import { logFavorite } from './log.actions';
import { startUp } from './startup.actions';
import { runUndo } from './undo.actions';

const NOW = '2026-06-10T10:40:00.000Z';
const pizza = favorite('Pizza', 400, 1000, { updatedAt: '2026-06-01T10:00:00.000Z' });
const star = (change) => saveFavorite(newFavorite({ ...pizza, ...change }, null));
const undos = () => useUndos.getState().undos.map(({ id }) => id);

beforeEach(async () => {
  await prepare({ now: NOW, favorites: [pizza] });
  await startUp();
});

test('starring and editing set the time of edit, later than the last even on a clock set back', async () => {
  await star({ name: 'Soup' });
  expect(stored().favorites).toContainEqual(
    expect.objectContaining({ name: 'Soup', updatedAt: NOW }),
  );
  jest.setSystemTime(new Date('2020-01-01T00:00Z'));
  await saveFavorite({ ...pizza, calories: 900 });
  expect(stored().favorites[0].updatedAt).toBe('2026-06-01T10:00:00.001Z');
});

test('a use, a save with no change and an undone removal are no edits', async () => {
  await logFavorite(pizza);
  await saveFavorite(pizza);
  await star({});
  await removeFavorite(pizza.id);
  await runUndo(undos().at(-1));
  expect(stored().favorites).toMatchObject([{ useCount: 1, updatedAt: pizza.updatedAt }]);
});

test.each([
  ['older', [0, 1], [1000, 1000]],
  ['newer', [1, 0], [900, 1000]],
])('undoing the %s of two changes first ends with the first figures', async (_, order, states) => {
  await star({ calories: 900 });
  await star({ calories: 800 });
  const offered = undos();
  const seen = [];
  for (const index of order) {
    await runUndo(offered[index]);
    seen.push(...stored().favorites.map(({ calories }) => calories));
  }
  expect(seen).toEqual(states);
});

test("undoing a change doesn't bring back a favorite that was removed since", async () => {
  await star({ calories: 900 });
  await removeFavorite(pizza.id);
  await runUndo(undos()[0]);
  expect(stored().favorites).toEqual([]);
});

test('undoing a change makes no twin of a favorite that was starred since', async () => {
  await saveFavorite({ ...pizza, portionAmount: 200 });
  await star({});
  await runUndo(undos()[0]);
  expect(stored().favorites).toMatchObject([{ portionAmount: 400, calories: 1000 }]);
});
