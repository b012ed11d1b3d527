import { screen } from '@testing-library/react-native';

import { entry } from '@test/support/journal';
import { add, control, launch, tap, wait } from '@test/support/phone';

const isDrawn = (label) => screen.queryByLabelText(label, { includeHiddenElements: true }) !== null;
const drawnAhead = () => ['Log again: Soup', 'Daily target'].map(isDrawn);

beforeEach(() => launch({ entries: [entry('Soup', '2026-06-09T12:00')] }));

test('after a pause, History and the top of Settings are drawn out of sight', async () => {
  expect(drawnAhead()).toEqual([false, false]);
  await wait(1000);
  expect([drawnAhead(), isDrawn('Threshold')]).toEqual([[true, true], false]);
  expect(screen.queryByLabelText('Daily target')).toBeNull();
  await tap('Settings');
  expect(screen.getByLabelText('Threshold')).toBeOnTheScreen();
});

test('nothing is drawn ahead while a form is open', async () => {
  await tap('Add entry');
  await wait(5000);
  expect(drawnAhead()).toEqual([false, false]);
  await tap('Cancel');
  await wait(1000);
  expect(drawnAhead()).toEqual([true, true]);
});

test('History that was drawn ahead has what was logged since', async () => {
  await wait(1000);
  await add('Cake', '100');
  await tap('History');
  expect(control('Log again: Cake')).toBeOnTheScreen();
});
