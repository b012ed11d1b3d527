import { act, screen } from '@testing-library/react-native';

import { stored } from '@test/fakes/disk';
import { tapNotification } from '@test/fakes/notifications';
import { launch, pick, remount, resume, tap, type, wait } from '@test/support/phone';
import { leaveApp, returnToApp } from '@test/support/stores';

const forms = () => screen.queryAllByRole('button', { name: 'Save', includeHiddenElements: true });

async function tapReminder(meal, cameAt?) {
  act(() => tapNotification(`reminder-${meal}`, cameAt && Date.parse(cameAt)));
  await wait();
}

/** Saves a food from the open form, and gives its meal and time. */
async function saved() {
  await type('Name', 'Zork');
  await type('Portion', '100');
  await tap('Save');
  expect(forms()).toEqual([]);
  return stored().entries.map(({ mealType, eatenAt }) => `${mealType} ${eatenAt.slice(0, 16)}`);
}

test('a tapped reminder opens the form for its meal, today, though a past day was on show', async () => {
  await launch();
  await tap(/^Show Mon 8 Jun/);
  await tapReminder('snack');
  expect(await saved()).toEqual(['snack 2026-06-10T12:40']);
  expect(screen.queryByText('Back to today')).toBeNull();
});

test("one that starts the app opens the form at the user's own time for that meal, once", async () => {
  await launch();
  await tap('Settings');
  await pick('Breakfast time', '07:15');
  await launch({ beforeStart: () => tapNotification('reminder-breakfast') });
  expect(await saved()).toEqual(['breakfast 2026-06-10T07:15']);
  await remount();
  expect(forms()).toEqual([]);
});

test('one that makes Android recreate the activity opens the form', async () => {
  await launch();
  await remount(() => tapNotification('reminder-snack'));
  expect(await saved()).toEqual(['snack 2026-06-10T12:40']);
});

test("last night's, tapped in the morning, is for last night", async () => {
  await launch();
  await resume({ now: '2026-06-11T07:00+02:00' });
  await tapReminder('dinner', '2026-06-10T19:05+02:00');
  expect(await saved()).toEqual(['dinner 2026-06-10T19:00']);
});

test('its form stays when the return to the app is heard after the tap', async () => {
  await launch();
  act(leaveApp);
  jest.setSystemTime(new Date('2026-06-10T16:05+02:00'));
  await tapReminder('snack');
  act(returnToApp);
  await wait();
  expect(await saved()).toEqual(['snack 2026-06-10T16:05']);
});

test('it takes the place of an empty form', async () => {
  await launch();
  await tap('Add entry');
  await tapReminder('snack');
  expect(await saved()).toEqual(['snack 2026-06-10T12:40']);
});

test.each([
  ['Keep editing', 'lunch'],
  ['Discard', 'snack'],
])('a form with a food in it asks first, and "%s" leaves the form for %s', async (answer, meal) => {
  await launch();
  await tap('Add entry');
  await type('Name', 'Zo');
  await tapReminder('snack');
  await tap(answer);
  expect(await saved()).toEqual([`${meal} 2026-06-10T12:40`]);
});

test('a tapped nudge opens no form', async () => {
  await launch({ beforeStart: () => tapNotification('id-0.5') });
  expect(forms()).toEqual([]);
});
