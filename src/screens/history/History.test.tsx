import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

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
