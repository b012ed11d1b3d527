import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { failOnce, stored } from '@test/fakes/disk';
import { system } from '@test/fakes/notifications';
import { entry, favorite } from '@test/support/journal';
import { add, control, launch, pick, resume, tap, wait } from '@test/support/phone';

const OFF = 'Notifications are off in system settings';
const scheduled = () =>
  [...system.scheduled].map(([id, { hour, minute }]) => `${id} ${hour}:${minute}`);

async function switchOn(name, setup?) {
  await launch({ settings: { dailyTarget: 2000 }, ...setup });
  expect(system.prompts).toBe(0);
  await tap('Settings');
  await tap(name);
}

test('changing the time leaves exactly one daily request, whose id is stored', async () => {
  await switchOn('Dinner reminder');
  await pick('Dinner time', '20:00');
  await pick('Dinner time', '19:30');
  expect(scheduled()).toEqual(['reminder-dinner 19:30']);
  expect(stored().reminders).toEqual([
    { mealType: 'dinner', enabled: 1, time: '19:30', notificationId: 'reminder-dinner' },
  ]);

  await launch();
  await tap('Add entry');
  expect(control('Dinner, yesterday 19:30')).toBeOnTheScreen();
  await tap('Cancel');
  await tap('Settings');
  await tap('Dinner reminder');
  expect([scheduled(), stored().reminders[0].notificationId, system.prompts]).toEqual([
    [],
    null,
    1,
  ]);
});

test('reminders are set again after a zone change, but not on every return', async () => {
  await switchOn('Lunch reminder');
  const setAt = () => system.scheduled.get('reminder-lunch').setAt;
  const first = setAt();
  await resume({ now: '2026-06-10T14:00+02:00' });
  expect(setAt()).toBe(first);
  await resume({ zone: 'Asia/Tokyo' });
  expect(setAt()).toBe(Date.now());
  expect(scheduled()).toEqual(['reminder-lunch 12:30']);
});

test.each(['Lunch reminder', 'Goal nudge'])(
  'a refusal turns "%s" back off and offers system settings',
  async (name) => {
    system.answer = 'denied';
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
    await switchOn(name);
    expect(control(name)).not.toBeChecked();
    expect([scheduled(), stored().reminders]).toEqual([[], []]);
    expect(screen.getByText(OFF)).toBeOnTheScreen();
    await tap('Open system settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);

test('Settings says when notifications are turned off later, until they are back', async () => {
  await switchOn('Lunch reminder');
  system.isGranted = false;
  await resume();
  expect(screen.getByText(OFF)).toBeOnTheScreen();
  expect(control('Open system settings')).toBeOnTheScreen();
  system.isGranted = true;
  await resume();
  expect(control('Lunch reminder')).toBeChecked();
  expect(screen.queryByText(OFF)).toBeNull();
});

test('a reminder that cannot be stored is not left scheduled', async () => {
  failOnce(/INTO reminders/);
  await switchOn('Lunch reminder');
  expect(control('Lunch reminder')).not.toBeChecked();
  expect(scheduled()).toEqual([]);
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

test('the nudge comes once a day, also across a restart', async () => {
  await switchOn('Goal nudge');
  await tap('Today');
  await add('Pasta', '400', '1000');
  expect(system.shown).toEqual([]);
  await add('Cake', '200', '850');
  await launch();
  await add('Apple', '100', '50');
  expect(system.shown).toEqual([
    { title: 'Nearing your daily target', body: '1850 of 2000 kcal today, 150 remaining.' },
  ]);
  await resume({ now: '2026-06-11T12:00+02:00' });
  await add('Feast', '900', '2100');
  expect(system.shown).toHaveLength(2);
});

test.each([
  ['Favorites', /^Feast,/],
  ['History', 'Log again: Feast'],
])('logging from %s nudges too', async (tab, row) => {
  await switchOn('Goal nudge', {
    favorites: [favorite('Feast', 900, 1900)],
    entries: [entry('Feast', '2026-06-09T12:00', 1900)],
  });
  await tap(tab);
  await tap(row);
  expect(system.shown).toHaveLength(1);
});

test('an entry for yesterday, or one without calories, raises nothing and sends no nudge', async () => {
  await switchOn('Goal nudge', {
    entries: [entry('Feast', '2026-06-10T12:00', 1900), entry('Soup', '2026-06-09T19:30', 1900)],
  });
  await tap('Today');
  await add('Water', '500');
  await tap('History');
  await tap(/^Soup,/);
  await tap('Save');
  expect(system.shown).toEqual([]);
});

test('a failed notification fails no save, and the next save tries again', async () => {
  await switchOn('Goal nudge');
  await tap('Today');
  system.isBroken = true;
  await add('Feast', '900', '1900');
  await wait();
  expect([stored().entries.length, screen.queryByText(/Couldn't/)]).toEqual([1, null]);
  system.isBroken = false;
  await add('Apple', '100', '50');
  expect(system.shown).toHaveLength(1);
});
