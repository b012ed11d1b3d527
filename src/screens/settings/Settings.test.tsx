import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { stored } from '@test/fakes/disk';
import { system } from '@test/fakes/notifications';
import { entry } from '@test/support/journal';
import { launch, pick, tap, type, wait } from '@test/support/phone';

const REFUSAL = 'Target must be from 500 to 10000';

test('a refused target gives way to the stored one once Settings is left', async () => {
  await launch({ settings: { dailyTarget: 2000 } });
  await tap('Settings');
  await type('Daily target', '180');
  await tap('Save');
  expect(screen.getByText(REFUSAL)).toBeOnTheScreen();
  await tap('History');
  await tap('Settings');
  expect(screen.getByLabelText('Daily target')).toHaveDisplayValue('2000');
  expect(screen.queryByText(REFUSAL)).toBeNull();
});

test('"Set a daily target" focuses the field only once its tab has come in, each time', async () => {
  await launch();
  for (let visit = 0; visit < 2; visit++) {
    const focus = TextInput.prototype.focus.mockClear();
    await tap('Set a daily target');
    expect(focus).not.toHaveBeenCalled();
    await wait(100);
    expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Daily target']);
    await tap('Today');
  }
});

test('a meal time changes with its reminder off, asks for nothing, and serves Repeat', async () => {
  await launch({ entries: [entry('Oats', '2026-06-09T08:00')] });
  await tap('Settings');
  await pick('Breakfast time', '07:15');
  await tap('Today');
  await tap(/^Repeat breakfast/);
  expect(stored().entries.map(({ eatenAt }) => eatenAt)).toContain('2026-06-10T07:15:00+02:00');
  expect([system.prompts, system.scheduled.size]).toEqual([0, 0]);
});
