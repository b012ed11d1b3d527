import { screen } from '@testing-library/react-native';

import { launch, pick, resume, tap, wait } from '@test/support/phone';

const MINUTE = 60_000;
const isOnPastDay = () => screen.queryByText('Back to today') !== null;
const touchAnywhere = () =>
  screen.UNSAFE_root.find(
    ({ props }) => props.onStartShouldSetResponderCapture,
  ).props.onStartShouldSetResponderCapture();

beforeEach(async () => {
  await launch();
  await tap(/^Show Mon 8 Jun/);
});

test('a past day returns to today after ten minutes without a touch, with the app open', async () => {
  await wait(9 * MINUTE);
  expect(isOnPastDay()).toBe(true);
  await wait(MINUTE);
  expect(isOnPastDay()).toBe(false);
});

test('a touch on no control starts the ten minutes again, and is left to what lies beneath', async () => {
  await wait(9 * MINUTE);
  expect(touchAnywhere()).toBe(false);
  await wait(9 * MINUTE);
  expect(isOnPastDay()).toBe(true);
});

test('so does picking a day', async () => {
  await wait(9 * MINUTE);
  await pick('Day shown', '2026-05-01');
  await wait(9 * MINUTE);
  expect(isOnPastDay()).toBe(true);
});

test.each([
  ['12:49', true],
  ['12:50', false],
  ['12:30', false],
])('on a return at %s, the past day that was left at 12:40 is on show: %s', async (time, stays) => {
  await resume({ now: `2026-06-10T${time}+02:00` });
  expect(isOnPastDay()).toBe(stays);
});
