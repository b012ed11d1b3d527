import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { disk, failOnce, stored } from '@test/fakes/disk';
import { entry } from '@test/support/journal';
import { control, launch, resume, tap, wait } from '@test/support/phone';
import * as stats from '@/lib/stats';

const entries = [entry('Soup', '2026-06-10T12:00')];

test('a database that does not open waits behind an error screen, and Retry opens it', async () => {
  await launch({ entries });
  const before = stored();
  failOnce(/user_version/);
  await launch();
  expect(screen.getByText("Couldn't open your journal")).toBeOnTheScreen();
  expect(stored()).toEqual(before);
  await tap('Retry');
  expect(control(/^Soup,/)).toBeOnTheScreen();
});

test('a failed read is not shown as an empty journal', async () => {
  await launch({ entries });
  failOnce(/FROM entries/);
  await tap('History');
  expect(screen.queryByText('No entries yet')).toBeNull();
  await tap('Retry');
  expect(control(/^Soup,/)).toBeOnTheScreen();
});

test('a render error shows a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(stats, 'totalOf').mockImplementation(() => {
    throw new Error('A bug');
  });
  await launch({ entries });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  broken.mockRestore();
  logged.mockRestore();
  await tap('Back to Today');
  expect(control(/^Soup,/)).toBeOnTheScreen();
});

test('native controls follow the theme, from launch on', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await launch({ settings: { theme: 'dark' } });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await tap('Settings');
  await tap('System');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('a setting that cannot be stored says so and stays as it was', async () => {
  await launch();
  await tap('Settings');
  disk.isMmkvFull = true;
  await tap('Portion');
  expect(control('Portion')).toBeChecked();
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

test('a failed zone change is told, and tried again on the next minute', async () => {
  await launch({ entries });
  failOnce(/UPDATE entries/);
  await resume({ zone: 'Pacific/Kiritimati' });
  expect(screen.getByText(/Couldn't move your days/)).toBeOnTheScreen();
  await wait(60_000);
  expect(stored().entries[0].dayKey).toBe('2026-06-11');
});
