import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { failOnce, stored } from '@test/fakes/disk';
import { system } from '@test/fakes/notifications';
import { entry, favorite } from '@test/support/journal';
import { add, control, launch, pick, resume, tap, type, wait } from '@test/support/phone';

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

describe('with permission withdrawn', () => {
  beforeEach(async () => {
    await switchOn('Lunch reminder');
    await tap('Dinner reminder');
    system.isGranted = false;
  });
  const allowAgain = () => ((system.isGranted = true), resume());

  test('a reminder can be switched off or moved, and what is on is set when it returns', async () => {
    await resume();
    await tap('Lunch reminder');
    await pick('Dinner time', '20:15');
    expect(stored().reminders).toMatchObject([
      { mealType: 'dinner', enabled: 1, time: '20:15' },
      { mealType: 'lunch', enabled: 0 },
    ]);
    expect([screen.queryByText(/Couldn't/), scheduled(), system.prompts]).toEqual([null, [], 1]);
    await allowAgain();
    expect(scheduled()).toEqual(['reminder-dinner 20:15']);
  });

  test('a launch shows no error, and leaves the reminders to ring if it returns unseen', async () => {
    await launch();
    expect(screen.queryByText(/Couldn't/)).toBeNull();
    expect(scheduled()).toEqual(['reminder-lunch 12:30', 'reminder-dinner 19:0']);
  });

  test('a flight is made up for when it returns', async () => {
    await resume({ zone: 'Asia/Tokyo' });
    expect(screen.queryByText(/Couldn't/)).toBeNull();
    await wait(60_000);
    await allowAgain();
    expect(system.scheduled.get('reminder-lunch').setAt).toBe(Date.now());
  });
});

test.each([
  ['midnight', '2026-06-10T23:59+02:00'],
  ['the clocks going forward', '2026-03-29T01:59+01:00'],
  ['the clocks going back', '2026-10-25T02:59+02:00'],
])('a reminder stays one daily request at its time across %s', async (_, now) => {
  await switchOn('Lunch reminder', { now });
  const { requests } = system;
  await wait(120_000);
  await resume();
  expect([scheduled(), system.requests]).toEqual([['reminder-lunch 12:30'], requests]);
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

describe('the nudge', () => {
  const settings = { dailyTarget: 2000, goalNudgeEnabled: true };
  const bodies = () => system.shown.map(({ body }) => body.slice(0, body.indexOf(' of')));
  beforeEach(() => (system.isGranted = true));

  test('follows an edit that raises the total, and none that lowers it', async () => {
    await launch({ settings, entries: [entry('Feast', '2026-06-10T12:00', 1950)] });
    for (const calories of ['1850', '1900']) {
      await tap(/^Feast,/);
      await type('Calories', calories);
      await tap('Save');
    }
    expect(bodies()).toEqual(['1900']);
  });

  test('follows an entry that is back-dated within today, and none for yesterday', async () => {
    await launch({ settings, entries: [entry('Feast', '2026-06-10T12:00', 1850)] });
    for (const [chip, calories] of [
      ['Yesterday', '1900'],
      ['30 min ago', '10'],
    ]) {
      await tap('Add entry');
      await tap(chip);
      await type('Name', `Cake 100 g ${calories}`);
      await tap('Save');
    }
    expect([stored().entries.length, bodies()]).toEqual([3, ['1860']]);
  });

  test('follows an entry that is moved from yesterday into today', async () => {
    await launch({ settings, entries: [entry('Feast', '2026-06-09T12:00', 1900)] });
    await tap('History');
    await tap(/^Feast,/);
    await pick('Date', '2026-06-10');
    await tap('Save');
    expect(bodies()).toEqual(['1900']);
  });

  test('comes once for a repeated meal today, and not for one on a past day', async () => {
    const meal = ['Eggs', 'Bacon', 'Toast'].map((name) => entry(name, '2026-06-07T08:00', 1000));
    await launch({ settings, entries: meal });
    await tap(/^Show Mon 8 Jun/);
    await tap(/^Repeat breakfast/);
    expect([stored().entries.length, bodies()]).toEqual([6, []]);
    await tap('Back to today');
    await wait(1000);
    await tap(/^Repeat breakfast/);
    expect([stored().entries.length, bodies()]).toEqual([9, ['3000']]);
  });

  test('starts afresh at midnight, and a form filled before it counts for the old day', async () => {
    await launch({ settings, now: '2026-06-10T23:58+02:00' });
    await add('Feast', '900', '1900');
    await tap('Add entry');
    await type('Name', 'Cake 500 g 2500');
    await wait(240_000);
    await tap('Save');
    await add('Apple', '100', '50');
    expect(bodies()).toEqual(['1900']);
    await add('Feast', '900', '1800');
    expect(bodies()).toEqual(['1900', '1850']);
  });

  test('comes once on the day of 25 hours', async () => {
    await launch({ settings, now: '2026-10-25T00:10+02:00' });
    await add('Feast', '900', '1900');
    await resume({ now: '2026-10-25T23:50+01:00' });
    await add('Apple', '100', '50');
    expect(bodies()).toEqual(['1900']);
  });

  test('counts the day of the zone that a flight ends in', async () => {
    const entries = [entry('Feast', '2026-06-10T01:00', 1700)];
    await launch({ settings, entries, now: '2026-06-10T18:00+02:00' });
    await resume({ zone: 'America/New_York' });
    await add('Bagel', '100', '300');
    expect(bodies()).toEqual([]);
    await resume({ zone: 'Europe/London' });
    await add('Apple', '100', '50');
    expect(bodies()).toEqual(['2050']);
    await resume({ zone: 'Europe/Berlin' });
    await add('Pear', '100', '50');
    expect(bodies()).toEqual(['2050']);
  });

  test('is not used up while permission is withdrawn', async () => {
    await launch({ settings });
    system.isGranted = false;
    await add('Feast', '900', '1900');
    system.isGranted = true;
    await add('Apple', '100', '50');
    expect(bodies()).toEqual(['1950']);
  });
});
