import { screen } from '@testing-library/react-native';

import { dialogs } from '@test/fakes/androidDialogs';
import { stored } from '@test/fakes/disk';
import { entry } from '@test/support/journal';
import { launch, pick, tap, type, valueOf, wait } from '@test/support/phone';

async function openAdd(setup?) {
  await launch(setup);
  await tap('Add entry');
}

test('cancelling changes nothing, and the dialog opens again', async () => {
  await openAdd();
  await tap('Time');
  dialogs.time.shown = '08:00';
  dialogs.time.cancel();
  await wait();
  expect(valueOf('Time')).toBe('12:40');
  expect(screen.queryByText('Now')).toBeNull();
  await pick('Time', '08:00');
  expect(valueOf('Time')).toBe('08:00');
});

test('a double tap opens one dialog, and a re-render leaves a half-made choice alone', async () => {
  await openAdd();
  await tap('Time');
  dialogs.time.shown = '09:15';
  await tap('Time');
  await tap('Date');
  await wait(60_000);
  await type('Name', 'Toast');
  expect([dialogs.opened, dialogs.time.shown]).toEqual([1, '09:15']);
  dialogs.time.confirm();
  await wait(60_000);
  expect([valueOf('Time'), dialogs.opened]).toEqual(['09:15', 1]);
});

test('the time dialog has no limit, so the form refuses a future time itself', async () => {
  await openAdd();
  await type('Name', 'Toast');
  await type('Portion', '40');
  await pick('Time', '22:00');
  await tap('Save');
  expect(screen.getByText('That time is in the future')).toBeOnTheScreen();
  expect(stored().entries).toEqual([]);
});

test('the date dialog shows the day in the device zone, and ends at today', async () => {
  await openAdd({ zone: 'Pacific/Kiritimati' });
  await tap('Date');
  expect(dialogs.date).toMatchObject({ shown: '2026-06-11', lastDay: '2026-06-11' });
});

test("the app leaves the dialog's clock format to the phone", async () => {
  await openAdd();
  await tap('Time');
  expect(dialogs.time.askedFor24Hour).toBeUndefined();
});

test('a dialog opened at 23:59 and answered at 00:01 gives today 00:01', async () => {
  await openAdd({ now: '2026-06-10T23:59+02:00' });
  await tap('Time');
  await wait(120_000);
  dialogs.time.shown = '00:01';
  dialogs.time.confirm();
  await wait();
  expect([valueOf('Date'), valueOf('Time')]).toEqual(['Today', '00:01']);
  await type('Name', 'Toast');
  await type('Portion', '40');
  await tap('Save');
  expect(stored().entries).toMatchObject([{ eatenAt: '2026-06-11T00:01:00+02:00' }]);
});

test('confirming a repeated time as it stands keeps the entry as it was', async () => {
  const first = entry('Tea', '2026-10-25T02:45+02:00');
  await launch({ now: '2026-10-25T09:00+01:00', entries: [first] });
  await tap(/^Tea,/);
  await pick('Time', '02:45');
  await tap('Save');
  expect(stored().entries[0].eatenAt).toBe(first.eatenAt);
});

test('a dialog that cannot open says so, and one left open closes with the form', async () => {
  await openAdd();
  dialogs.hasActivity = false;
  await tap('Date');
  expect(screen.getByText("Couldn't open the picker, try again")).toBeOnTheScreen();
  dialogs.hasActivity = true;
  await tap('Date');
  expect(dialogs.date).toBeDefined();
  await tap('Cancel');
  expect(dialogs.date).toBeUndefined();
});
