// Two phones start with one journal, and are then used at random.
import fc from 'fast-check';

import { backupOf, journalOf, NOW, put, restored } from '@test/support/backups';
import { entry, favorite } from '@test/support/journal';
import { SEED } from '@test/support/time';

import { isSameFavorite } from '../favorites';

const LISTS = ['entries', 'favorites'];
const START = journalOf({
  entries: [entry('Rice', '2026-06-10T12:00'), entry('Tea', '2026-06-10T13:00')],
  favorites: [favorite('Rice', 100, 130), favorite('Tea', 200, 2)],
});

/** Few values, so that the two phones often meet. */
const anyChange = fc.record({
  phone: fc.nat(1),
  list: fc.constantFrom(...LISTS),
  kind: fc.constantFrom('add', 'edit', 'edit', 'delete'),
  index: fc.nat(9),
  time: fc.constantFrom('12:00', '13:00'),
  food: fc.record({
    name: fc.constantFrom('Rice', 'Tea', 'Soup'),
    portionAmount: fc.constantFrom(100, 200),
    calories: fc.constantFrom(null, 2, 130),
  }),
});
const anyChanges = fc.array(anyChange, { maxLength: 20, size: 'max' });

function changed(journal, { list, kind, index, time, food }, updatedAt) {
  const rows = journal[list];
  const old = kind === 'add' ? undefined : rows[index % rows.length];
  const others = rows.filter((row) => row !== old);
  if (kind === 'delete') return { ...journal, [list]: others };

  const fresh = list === 'entries' ? entry('', `2026-06-10T${time}`) : favorite();
  const row = { ...fresh, ...food, id: (old ?? fresh).id, updatedAt };
  const staying = others.filter((other) => list === 'entries' || !isSameFavorite(other, row));
  return { ...journal, [list]: put('id', staying, [row]) };
}

/** Both journals at the start and after each change. */
function historyOf(changes) {
  const history = [[START, START]];
  changes.forEach((change, step) => {
    const next = (journal, phone) =>
      phone === change.phone ? changed(journal, change, stampOf(step)) : journal;
    history.push(history.at(-1).map(next));
  });
  return history;
}

const stampOf = (step) => new Date(NOW + step * 1000).toISOString();
const shown = (row) => [row.name, row.portionAmount, row.calories, row.eatenAt].join();
const allShown = (journal) => LISTS.map((list) => journal[list].map(shown).sort());
const isEmpty = (journal) => LISTS.every((list) => journal[list].length === 0);
const into = async (own, other) => (isEmpty(other) ? own : restored(own, await backupOf(other)));

/** A favorite that the first restore merged into another was deleted, and deletions don't travel. */
async function back(own, other, merged) {
  const has = (journal, id) => journal.favorites.some((row) => row.id === id);
  const favorites = own.favorites.filter(({ id }) => !has(other, id) || has(merged, id));
  return into({ ...own, favorites }, merged);
}

const check = (...parts) => fc.assert(fc.asyncProperty(...parts), { seed: SEED, numRuns: 300 });

test('after an exchange of backups, in either order, both have the same entries and favorites', () =>
  check(anyChanges, async (changes) => {
    const [a, b] = historyOf(changes).at(-1);
    const [aFirst, bFirst] = [await into(a, b), await into(b, a)];
    for (const journal of [bFirst, await back(b, a, aFirst), await back(a, b, bFirst)])
      expect(allShown(journal)).toEqual(allShown(aFirst));
  }));

test('an older backup of either phone changes nothing that was edited since', () =>
  check(anyChanges, fc.nat(), fc.nat(1), async (changes, when, phone) => {
    const history = historyOf(changes);
    const step = when % history.length;
    const [own] = history.at(-1);
    const after = await into(own, history[step][phone]);
    for (const list of LISTS) {
      const since = (journal) =>
        journal[list]
          .filter(({ updatedAt }) => updatedAt >= stampOf(step))
          .map(shown)
          .sort();
      expect(since(after)).toEqual(since(own));
    }
  }));
