import { slowDown, stored } from '@test/fakes/disk';
import { entry, favorite } from '@test/support/journal';
import { idle, prepare } from '@test/support/stores';
import { findUndo, useUndos } from '@/stores/undo.store';

import { deleteEntry } from './delete.actions';
import { saveFavorite } from './favorite.actions';
import { logFavorite } from './log.actions';
import { startUp } from './startup.actions';
import { runUndo } from './undo.actions';

const [soup, tea] = [entry('Soup', '2026-06-10T12:00'), entry('Tea', '2026-06-10T09:00')];
const large = favorite('Pizza', 400, 1000, { useCount: 3, lastUsedAt: '2026-06-01T10:00:00.000Z' });
const small = favorite('Pizza', 200, 450, { useCount: 2 });
const undo = (kind) => runUndo(findUndo((pending) => pending.kind === kind).id);

beforeEach(async () => {
  await prepare({ entries: [soup, tea], favorites: [large, small] });
  await startUp();
});

test('undoing a merge brings back both favorites as they were', async () => {
  const before = stored();
  await saveFavorite({ ...large, portionAmount: 200, calories: 500 });
  expect(stored().favorites).toMatchObject([{ id: small.id, calories: 500, useCount: 5 }]);
  await undo('change');
  expect(stored()).toEqual(before);
});

test("undoing a favorite's change keeps a use that came after it", async () => {
  const changed = { ...small, calories: 500 };
  await saveFavorite(changed);
  await logFavorite(changed);
  await undo('change');
  expect(stored().favorites[1]).toMatchObject({ calories: 450, useCount: 3 });
});

test('a logged favorite that was deleted since keeps its use, for the deletion can be undone', async () => {
  await logFavorite(small);
  await deleteEntry(stored().entries.find(({ name }) => name === 'Pizza').id);
  await undo('log');
  await undo('deletion');
  expect([stored().entries.length, stored().favorites[1].useCount]).toEqual([3, 3]);
});

test('a deletion during a slow Undo gets an Undo of its own', async () => {
  await deleteEntry(soup.id);
  slowDown(/INTO entries/, 1000);
  void undo('deletion');
  void deleteEntry(tea.id);
  await jest.advanceTimersByTimeAsync(1000);
  await idle();
  expect(stored().entries).toMatchObject([{ name: 'Soup' }]);
  expect(useUndos.getState().undos).toMatchObject([{ message: 'Deleted Tea', status: 'offered' }]);
});
