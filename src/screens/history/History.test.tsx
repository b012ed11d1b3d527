import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { repeatMeal } from '@/actions/log.actions';
import { slowDown } from '@test/fakes/disk';
import { setKeyboard } from '@test/fakes/keyboard';
import { entry } from '@test/support/journal';
import { control, launch, tap, type, wait } from '@test/support/phone';

const shown = () => ['Oatmeal', 'Soup'].filter((name) => screen.queryByText(name));

beforeEach(async () => {
  await launch({
    entries: [entry('Oatmeal', '2026-06-09T08:00'), entry('Soup', '2026-06-08T12:00')],
  });
  await tap('History');
});

test('search waits 200 ms for the next letter', async () => {
  await type('Search entries', 'oat');
  await wait(199);
  expect(shown()).toEqual(['Oatmeal', 'Soup']);
  await wait(1);
  expect(shown()).toEqual(['Oatmeal']);
});

test('a late answer is never shown', async () => {
  slowDown(/instr/, 1000);
  await type('Search entries', 'oat');
  await wait(200);
  await type('Search entries', 'soup');
  await wait(200);
  await wait(1000);
  expect(shown()).toEqual(['Oatmeal', 'Soup']);
  await wait(1000);
  expect(shown()).toEqual(['Soup']);
});

test("a toast's Undo stands above the keyboard, and comes down with it", async () => {
  const heightOf = (node) =>
    node
      ? (StyleSheet.flatten(node.type === 'View' && node.props.style)?.bottom ?? 0) +
        heightOf(node.parent)
      : 0;
  act(() => setKeyboard(300));
  await tap('Log again: Soup');
  expect(heightOf(control('Undo'))).toBeGreaterThanOrEqual(300);
  act(() => setKeyboard());
  expect(heightOf(control('Undo'))).toBeLessThan(100);
});

const rows = () =>
  screen.getAllByLabelText(/^Log again/).map(({ props }) => props.accessibilityLabel.slice(11));

test("the month's card gives way to a search", async () => {
  const card = () => screen.queryByLabelText(/^Last 30 days: an average of 100 kcal/);
  expect(card()).toBeOnTheScreen();
  await type('Search entries', 'oat');
  await wait(200);
  expect(card()).toBeNull();
});

test.each([
  ['its write', /COMMIT/],
  ["History's first read", /entriesByTime/],
])(
  'an entry is there if History opens in the instant of its save, and %s is slow',
  async (_, statement) => {
    await launch();
    slowDown(statement, 1000);
    await tap('History');
    act(() => void repeatMeal([entry('Pear', '2026-06-01T12:00')], 'lunch', '2026-06-10'));
    await wait(3000);
    expect(rows()).toEqual(['Pear', 'Oatmeal', 'Soup']);
  },
);

test('an entry is there if History, seen before, returns in the instant of its save', async () => {
  await tap('Today');
  await act(() => repeatMeal([entry('Pear', '2026-06-01T12:00')], 'lunch', '2026-06-10'));
  await tap('History');
  expect(rows()).toEqual(['Pear', 'Oatmeal', 'Soup']);
});

describe('a row that is logged again', () => {
  beforeEach(() => tap('Log again: Soup'));

  test('moves no other until it is asked for', async () => {
    await wait(6000);
    expect(rows()).toEqual(['Oatmeal', 'Soup']);
    await tap('Show 1 new entry');
    expect(rows()).toEqual(['Soup', 'Oatmeal', 'Soup']);
  });

  test('is there at the next visit', async () => {
    await tap('Favorites');
    await tap('History');
    expect(rows()).toEqual(['Soup', 'Oatmeal', 'Soup']);
  });

  test('is found by a search', async () => {
    await type('Search entries', 'soup');
    await wait(200);
    expect(rows()).toEqual(['Soup', 'Soup']);
  });

  test('no longer waits once it is undone', async () => {
    await tap('Undo');
    expect(screen.queryByText(/1 new/)).toBeNull();
  });
});

test('a pinned heading keeps a tap that moves, though it is measured far above the finger', async () => {
  const heading = control('Yesterday');
  const view = { measure: (report) => report(0, 0, 300, 44, 16, -2000) };
  const touchAt = (pageY) => ({
    persist() {},
    currentTarget: view,
    nativeEvent: { pageX: 80, pageY },
  });
  act(() => {
    heading.props.onResponderGrant(touchAt(150));
    heading.props.onResponderMove(touchAt(152));
    heading.props.onResponderRelease(touchAt(152));
  });
  await wait();
  expect(control('Back to today')).toBeOnTheScreen();
});
