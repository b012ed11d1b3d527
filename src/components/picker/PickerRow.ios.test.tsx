import { act, screen } from '@testing-library/react-native';

import { stored } from '@test/fakes/disk';
import { entry } from '@test/support/journal';
import {
  control,
  iosPicker,
  launch,
  tap,
  turnIosPicker,
  type,
  valueOf,
  wait,
} from '@test/support/phone';

async function unfold(name, setup?) {
  await launch(setup);
  await tap('Add entry');
  await tap(name);
}

test('the wheel reports every change and stays open, and no stray seconds are stored', async () => {
  await unfold('Time');
  for (const time of ['11:40', '10:40', '10:15']) {
    await turnIosPicker(time);
    expect(valueOf('Time')).toBe(time);
    expect(control('Time')).toBeExpanded();
  }
  act(() => iosPicker().props.onPickerDismiss());
  await type('Name', 'Toast');
  await type('Portion', '40');
  await tap('Save');
  expect(stored().entries).toMatchObject([
    { eatenAt: '2026-06-10T10:15:00+02:00', mealType: 'breakfast' },
  ]);
});

test('folding it again changes nothing', async () => {
  await unfold('Date');
  await tap('Date');
  expect(iosPicker()).toBeUndefined();
  expect([valueOf('Date'), valueOf('Time'), screen.queryByText('Now')]).toEqual([
    'Today',
    '12:40',
    null,
  ]);
});

test('each mode has its own picker, and only the date has a limit, which holds still', async () => {
  await unfold('Date');
  const calendar = iosPicker();
  const endOfToday = Date.parse('2026-06-10T23:59:59.999+02:00');
  await wait(120_000);
  expect(calendar.props).toMatchObject({ displayIOS: 'inline', maximumDate: endOfToday });
  await tap('Time');
  expect(iosPicker()).not.toBe(calendar);
  expect(iosPicker().props).toMatchObject({ displayIOS: 'spinner', maximumDate: undefined });
});

test('a future time is accepted by the wheel and refused by the form', async () => {
  await unfold('Time');
  await turnIosPicker('22:00');
  expect(valueOf('Time')).toBe('22:00');
  expect(screen.getByText('That time is in the future')).toBeOnTheScreen();
});

test("it follows the app's theme and the device's zone", async () => {
  await unfold('Time', { zone: 'Asia/Kolkata', settings: { theme: 'dark' } });
  expect(iosPicker().props).toMatchObject({ themeVariant: 'dark', timeZoneName: 'Asia/Kolkata' });
});

test('an entry dated after today lies within the limit', async () => {
  await launch({ entries: [entry('Soup', '2026-06-11T19:00')] });
  await tap('History');
  await tap(/^Soup,/);
  await tap('Date');
  expect(iosPicker().props.maximumDate).toBeGreaterThan(iosPicker().props.date);
});

test("the header's calendar folds after a pick", async () => {
  await launch();
  await tap('Day shown');
  await turnIosPicker('2026-05-01');
  expect([valueOf('Day shown'), iosPicker()]).toEqual([expect.stringMatching(/1 May/), undefined]);
});
