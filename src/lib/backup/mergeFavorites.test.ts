import { backupOf, journalOf, restored } from '@test/support/backups';
import { favorite } from '@test/support/journal';

const onDay = (day) => ({ updatedAt: `2027-01-0${day}T12:00:00.000Z` });
const latte = favorite('Latte', 250, 190, onDay(1));
const merge = async (own, inFile) =>
  restored(journalOf({ favorites: own }), await backupOf(journalOf({ favorites: inFile })))
    .favorites;

test.each([
  ['here', { ...latte, calories: 120, ...onDay(2) }],
  ['on a new phone', favorite('Latte', 250, 120, onDay(2))],
])('a favorite that was starred anew %s keeps its figures', async (_, anew) => {
  expect(await merge([anew], [latte])).toEqual([anew]);
});

test.each([{ calories: 120 }, { calories: null }, { portionAmount: 300 }, { name: 'Oat latte' }])(
  'the edit %j arrives from another phone',
  async (change) => {
    const edited = { ...latte, ...change, ...onDay(2) };
    expect(await merge([latte], [edited])).toEqual([edited]);
    expect(await merge([{ ...latte, updatedAt: null }], [edited])).toEqual([edited]);
  },
);

test('a later one of the same name and portion updates the one here', async () => {
  const theirs = favorite('latte', 250, 120, onDay(2));
  expect(await merge([latte], [theirs])).toEqual([{ ...theirs, id: latte.id }]);
});

test('from a file with no time of edit, only the uses are taken', async () => {
  const uses = { useCount: 7, lastUsedAt: '2027-01-09T12:00:00.000Z' };
  const own = { ...latte, useCount: 2, updatedAt: null };
  expect(await merge([own], [{ ...own, calories: 1, ...uses }])).toEqual([{ ...own, ...uses }]);
  expect(await merge([own], [favorite('Latte', 250, 1)])).toEqual([own]);
});

test("an edit to another favorite's name and portion leaves one of the two, the later", async () => {
  const large = favorite('Latte', 400, 300, onDay(3));
  const grown = { ...latte, portionAmount: 400, calories: 280 };
  expect(await merge([latte, large], [{ ...grown, ...onDay(2) }])).toMatchObject([
    { calories: 300 },
  ]);
  expect(await merge([latte, large], [{ ...grown, ...onDay(4) }])).toMatchObject([
    { calories: 280 },
  ]);
});
