import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { failOnce, slowDown, stored } from '@test/fakes/disk';
import { entry, favorite } from '@test/support/journal';
import { announced, control, launch, tap, type, wait } from '@test/support/phone';

const USUAL = [entry('Oats', '2026-06-09T12:00', 400), entry('Moo', '2026-06-09T12:01', 60)];
const names = () =>
  stored()
    .entries.map(({ name }) => name)
    .sort();
const field = (name) => screen.getByLabelText(name);

test('the action key at once gives what it gives after a wait', async () => {
  const others = Array.from({ length: 1800 }, (_, n) => entry(`Food ${n}`, '2026-06-09T19:00'));
  await launch({ entries: [...USUAL, ...others] });
  slowDown(/FROM favorites/, 500);
  await tap('Add entry');
  await type('Name', 'oats 30 g');
  fireEvent(field('Name'), 'submitEditing');
  await wait(3000);
  expect(stored().entries.find(({ portionAmount }) => portionAmount === 30)).toMatchObject({
    name: 'Oats',
    calories: 120,
  });
});

test('the next name, typed during a slow "Save and add another", stays', async () => {
  await launch();
  await tap('Add entry');
  await type('Name', 'Soup 300 g 200');
  slowDown(/COMMIT/, 500);
  await tap('Save and add another');
  await type('Name', 'Bread');
  await wait(2000);
  expect([names(), field('Name').props.value]).toEqual([['Soup'], 'Bread']);
});

test('taps on "+" and Save during a slow write all count, in their order', async () => {
  await launch({ entries: USUAL });
  await tap('Add entry');
  slowDown(/COMMIT/, 500);
  for (const name of ['Add: Oats', 'Add: Moo', 'Save']) await tap(name);
  await wait(3000);
  expect([names(), screen.queryByLabelText('Name')]).toEqual([
    ['Moo', 'Moo', 'Oats', 'Oats'],
    null,
  ]);
});

test('a guess that is added leaves the list, also after the foods were read again', async () => {
  await launch({ entries: USUAL });
  await tap('Add entry');
  await type('Name', 'toast with chesse, xyzzy');
  slowDown(/FROM favorites/, 500);
  await tap('Save');
  await wait(3000);
  await tap('Add: Cheese');
  await wait(3000);
  expect(field('Name').props.value).toBe('xyzzy');
});

test('Undo, tapped while a "+" is being written, takes that food back', async () => {
  await launch({ entries: USUAL });
  await tap('Add entry');
  await tap('Add: Oats');
  slowDown(/COMMIT/, 500);
  for (const name of ['Add: Moo', 'Undo']) await tap(name);
  await wait(3000);
  expect(names()).toEqual(['Moo', 'Oats', 'Oats']);
});

test('a "+" that fails is not hidden by the taps that wait behind it', async () => {
  await launch({ entries: USUAL });
  await tap('Add entry');
  await tap('Add: Oats');
  slowDown(/BEGIN/, 500);
  await tap('Add: Moo');
  failOnce(/INTO entries/);
  await tap('Save');
  await wait(3000);
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

test.each([
  ['Move it there', '2026-06-09T19:00:00+02:00'],
  ['Leave it', '2026-06-10T12:40:00+02:00'],
])('Save asks about a time that was chosen after a "+": %s', async (answer, eatenAt) => {
  await launch();
  await tap('Add entry');
  await type('Name', 'pizza');
  for (const name of ['Add: Pizza', 'Dinner, yesterday 19:00', 'Save', answer]) await tap(name);
  await wait(1000);
  expect([stored().entries, screen.queryByLabelText('Name')]).toMatchObject([[{ eatenAt }], null]);
});

test('rows beyond those in view are drawn by a scroll, and stay when the list is back at its top', async () => {
  await launch();
  await tap('Add entry');
  await type('Name', 'ch');
  const rows = () => screen.getAllByLabelText(/^Add: /);
  const scrollTo = (y) =>
    fireEvent.scroll(rows()[0], { nativeEvent: { contentOffset: { x: 0, y } } });
  expect(rows().length).toBeLessThan(12);
  scrollTo(1);
  scrollTo(0);
  expect(rows()).toHaveLength(12);
});

test('a list is stored whole or not at all', async () => {
  await launch();
  await tap('Add entry');
  await type('Name', '2 eggs, toast and coffee');
  expect(announced()).toContain('Egg, 2 large, 100 g, 143 kcal, will be saved, typical');
  failOnce(/COMMIT/);
  await tap('Save');
  expect([names(), field('Name').props.value]).toEqual([[], '2 eggs, toast and coffee']);
  await tap('Save');
  expect(names()).toEqual(['Coffee', 'Egg', 'Toast']);
});

test('a favorite follows a corrected entry in one tap', async () => {
  const starred = favorite('Skry', 100, 620, { useCount: 7 });
  await launch({ entries: [entry('Skry', '2026-06-10T08:00', 620)], favorites: [starred] });
  await tap(/^Skry,/);
  await type('Name', 'Skyr');
  await type('Calories', '62');
  await tap('Update the favorite too');
  await tap('Save');
  expect(stored().favorites).toMatchObject([
    { id: starred.id, name: 'Skyr', calories: 62, useCount: 7 },
  ]);
});

test('a total that no food could have is saved under a hint', async () => {
  await launch();
  await tap('Add entry');
  await type('Name', 'Banana');
  await type('Portion', '1');
  await type('Calories', '105');
  expect(screen.getByText(/No food has over 1000 kcal in 100 g/)).toBeOnTheScreen();
  await tap('Save');
  expect(control(/^Banana, 1 g, 105 kcal/)).toBeOnTheScreen();
});

test('"Same as last" is never a time that the clock or a restore gave', async () => {
  const restored = entry('Old', '2026-06-01T08:00', 1, { updatedAt: '2026-06-10T06:59:00.000Z' });
  await launch({ now: '2026-06-10T09:00:00+02:00', entries: [restored] });
  await tap('Add entry');
  expect(screen.queryByText('Same as last')).toBeNull();
  await tap('Dinner, yesterday 19:00');
  await type('Name', '2 eggs');
  await tap('Save');
  await wait(50_000);
  await tap('Add entry');
  await type('Name', '1 toast');
  await wait(20_000);
  await tap('Save');
  await tap('Add entry');
  expect(control('Same as last, yesterday 19:00')).toBeOnTheScreen();
});

test('no field changes its keyboard, Name corrects nothing, and a figure is selected by hand', async () => {
  await launch();
  await tap('Add entry');
  const keyboards = () =>
    ['Name', 'Portion', 'Calories', 'Per 100 g'].map((name) => [
      field(name).props.inputMode,
      field(name).props.returnKeyType,
    ]);
  const before = keyboards();
  await type('Name', 'pesto 120 g 450/100g');
  expect([keyboards(), field('Name').props.autoCorrect]).toEqual([before, false]);
  fireEvent(field('Portion'), 'focus');
  expect([keyboards(), TextInput.prototype.setSelection.mock.calls.at(-1)]).toEqual([
    before,
    [0, 3],
  ]);
});
