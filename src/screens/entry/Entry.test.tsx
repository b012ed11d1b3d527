import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { device } from '@test/fakes/device';
import { failOnce, slowDown, stored } from '@test/fakes/disk';
import { entry } from '@test/support/journal';
import {
  add,
  announced,
  control,
  launch,
  pick,
  resume,
  swipeAway,
  tap,
  type,
  valueOf,
  wait,
} from '@test/support/phone';

async function fillIn(setup?) {
  await launch(setup);
  await tap('Add entry');
  await type('Name', 'Soup');
  await type('Portion', '300');
}

test('a meal moves the ring, and is there after a restart', async () => {
  await launch({ settings: { dailyTarget: 2000 } });
  await add('Soup', '300', '500');
  await launch();
  expect(screen.getByLabelText('500 of 2000 kcal eaten, 1500 remaining')).toBeOnTheScreen();
  expect(control('Soup, 300 g, 500 kcal, 12:40')).toBeOnTheScreen();
});

test('two taps on Save during a slow write store one entry', async () => {
  await fillIn();
  slowDown(/COMMIT/, 500);
  fireEvent.press(control('Save'));
  await tap('Save');
  await wait(200);
  await tap('Save');
  await wait(2000);
  expect(stored().entries).toHaveLength(1);
  expect(screen.queryByLabelText('Portion')).toBeNull();
});

test('a failed write keeps the form filled and stores neither row, and a retry stores each once', async () => {
  await fillIn();
  await tap('Save as favorite');
  failOnce(/INTO favorites/);
  await tap('Save');
  expect(announced()).toContain("Couldn't save, try again");
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soup');
  expect(stored()).toMatchObject({ entries: [], favorites: [] });
  await tap('Save');
  expect(stored()).toMatchObject({
    entries: [{ name: 'Soup' }],
    favorites: [{ name: 'Soup', mealType: null }],
  });
});

test('the date picker keeps the time, the time picker keeps the day, and a shortcut is announced', async () => {
  await fillIn();
  await pick('Date', '2026-06-08');
  expect([valueOf('Date'), valueOf('Time')]).toEqual(['Mon 8 Jun', '12:40']);
  await pick('Time', '23:59');
  expect([valueOf('Date'), valueOf('Time')]).toEqual(['Mon 8 Jun', '23:59']);
  await tap('30 min ago');
  expect(announced().at(-1)).toBe('Set to today 12:10');
});

test("a skipped time is explained, though the system's picker would move it silently", async () => {
  await fillIn({ now: '2026-03-29T12:00+02:00' });
  await pick('Time', '02:30');
  expect(
    screen.getByText('The clocks skipped 02:30 that day, so this is 03:30.'),
  ).toBeOnTheScreen();
  await tap('Save');
  expect(stored().entries[0].eatenAt).toBe('2026-03-29T03:30:00+02:00');
});

test("rows and the form follow the phone's 24-hour switch, without a restart", async () => {
  device.region = 'US';
  await launch({ now: '2026-06-10T20:00+02:00', entries: [entry('Soup', '2026-06-10T19:05')] });
  await tap('Soup, 100 g, 100 kcal, 19:05');
  expect(valueOf('Time')).toBe('19:05');
  device.uses24hourClock = false;
  await resume();
  expect(valueOf('Time')).toBe('7:05 PM');
  await tap('Cancel');
  expect(control('Soup, 100 g, 100 kcal, 7:05 PM')).toBeOnTheScreen();
});

test('Save reads the clock and the zone afresh', async () => {
  await fillIn();
  jest.setSystemTime(new Date('2026-06-10T11:00+02:00'));
  await tap('Save');
  expect(screen.getByText('That time is in the future')).toBeOnTheScreen();
  await tap('Now');
  device.zone = 'Pacific/Honolulu';
  await tap('Save');
  expect(stored().entries).toMatchObject([
    { eatenAt: '2026-06-09T23:00:00-10:00', dayKey: '2026-06-09' },
  ]);
});

test('closing with changes asks first', async () => {
  await fillIn();
  await tap('Cancel');
  await tap('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soup');
  await tap('Cancel');
  await tap('Discard');
  expect([screen.queryByLabelText('Name'), stored().entries]).toEqual([null, []]);
});

test('a screen reader can delete a row, and its Undo stays until dismissed', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await launch({ entries: [entry('Soup', '2026-06-10T12:00')] });
  await swipeAway(/^Soup,/);
  await wait(60_000);
  expect([announced().at(-1), stored().entries]).toEqual(['Deleted Soup', []]);
  expect(control('Undo')).toBeOnTheScreen();
  await tap('Dismiss');
  expect(screen.queryByText('Undo')).toBeNull();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

test('an Undo that fails can be tried again, for as long as it takes', async () => {
  await launch({ entries: [entry('Soup', '2026-06-10T12:00')] });
  const before = stored();
  await tap(/^Soup,/);
  await tap('Delete');
  await tap('Delete');
  failOnce(/INTO entries/);
  await tap('Undo');
  await wait(60_000);
  await tap('Try again');
  expect(stored()).toEqual(before);
});

test('quick taps on two rows edit the first, and its Delete deletes the first', async () => {
  await launch({ entries: [entry('Soup', '2026-06-10T12:00'), entry('Tea', '2026-06-10T12:05')] });
  for (const row of [control(/^Soup,/), control(/^Tea,/)]) {
    // A phone takes the second tap while the form is still on its way up.
    await act(async () => row.props.onClick({ nativeEvent: {} }));
  }
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soup');
  await tap('Delete');
  await tap('Delete');
  expect(stored().entries).toMatchObject([{ name: 'Tea' }]);
});
