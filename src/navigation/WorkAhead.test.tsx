import { screen } from '@testing-library/react-native';

import { disk, stored } from '@test/fakes/disk';
import { entry, favorite } from '@test/support/journal';
import { control, eraseAll, launch, resume, tap, type, wait } from '@test/support/phone';

const ANYWHERE = { includeHiddenElements: true };
const nameFields = () => screen.queryAllByLabelText('Name', ANYWHERE);

beforeEach(async () => {
  await launch({
    entries: [entry('Soup', '2026-06-10T12:00')],
    favorites: [favorite('Kefir', 150, 90)],
  });
  await wait(2000);
});

/** Saves a food from the open form, and gives its meal and time. */
async function saved() {
  await type('Name', 'Zork 100 g');
  await tap('Save');
  const { mealType, eatenAt } = stored().entries.find(({ name }) => name === 'Zork');
  return `${mealType} ${eatenAt.slice(0, 16)}`;
}

test('"+" shows the form that was drawn ahead, and another is drawn once it has closed', async () => {
  const [ready] = nameFields();
  expect(screen.queryByLabelText('Name')).toBeNull();
  await tap('Add entry');
  expect(screen.getByLabelText('Name') === ready).toBe(true);
  await saved();
  await wait(2000);
  expect(nameFields().map(({ props }) => props.value)).toEqual(['']);
});

test("a form that was drawn yesterday, in another zone, has today's time and meal", async () => {
  await resume({ now: '2026-06-11T08:05-04:00', zone: 'America/New_York' });
  await tap('Add entry');
  expect(await saved()).toBe('breakfast 2026-06-11T08:05');
});

test('it has the time of the tap, though no tick has told it', async () => {
  jest.setSystemTime(new Date('2026-06-11T19:20+02:00'));
  await tap('Add entry');
  expect(await saved()).toBe('dinner 2026-06-11T19:20');
});

test('a meal of a past day does not get the time that the form was drawn for', async () => {
  await tap(/^Show Mon 8 Jun/);
  await tap('Add to dinner');
  expect(await saved()).toBe('dinner 2026-06-08T19:00');
});

test('an entry takes the form over, all but the input that would raise the keyboard', async () => {
  const [name, other] = [nameFields()[0], screen.getByLabelText('Per 100 g', ANYWHERE)];
  await tap(/^Soup,/);
  expect(nameFields().map(({ props }) => [props.value, props.autoFocus])).toEqual([
    ['Soup', false],
  ]);
  expect([nameFields()[0] === name, screen.getByLabelText('Per 100 g') === other]).toEqual([
    false,
    true,
  ]);
});

test('the form that an entry took over refuses, asks and saves as that entry', async () => {
  const [{ id, eatenAt }] = stored().entries;
  await tap(/^Soup,/);
  await type('Name', '');
  await tap('Save');
  expect(screen.getByText('Name required')).toBeOnTheScreen();
  await type('Name', 'Broth');
  expect(screen.queryByText('Name required')).toBeNull();
  await tap('Cancel');
  await tap('Keep editing');
  await tap('Save');
  expect(stored().entries).toEqual([expect.objectContaining({ id, eatenAt, name: 'Broth' })]);
});

test('its foods are not read during a log elsewhere, and are fresh when it opens', async () => {
  await tap('Favorites');
  const statements = [];
  disk.connection.beforeStatement = (sql) => void statements.push(sql);
  await tap(/^Kefir,/);
  expect(statements.filter((sql) => sql.includes('recency'))).toEqual([]);
  await tap('Add entry');
  expect(statements.filter((sql) => sql.includes('recency'))).toHaveLength(1);
  expect(control('Add: Kefir')).toBeOnTheScreen();
});

test('it keeps none of the foods that were erased', async () => {
  const traces = () => screen.queryAllByText(/Kefir/, ANYWHERE).length;
  expect(traces()).toBeGreaterThan(0);
  await tap('Settings');
  await eraseAll();
  expect(traces()).toBe(0);
});
