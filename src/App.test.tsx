import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { output } from '@test/fakes/console';
import { device } from '@test/fakes/device';
import { disk, failOnce, slowDown, stored } from '@test/fakes/disk';
import { cache } from '@test/fakes/files';
import { system } from '@test/fakes/notifications';
import { entry, favorite } from '@test/support/journal';
import {
  add,
  control,
  launch,
  remount,
  resume,
  swipeAway,
  tap,
  type,
  wait,
} from '@test/support/phone';
import { prepare } from '@test/support/stores';
import { startUp } from '@/actions/startup.actions';
import * as stats from '@/lib/stats';
import { useStartup } from '@/stores/startup.store';

const entries = [entry('Soup', '2026-06-10T12:00')];

test('a database that does not open waits behind an error screen, and Retry opens it', async () => {
  await launch({ entries });
  const before = stored();
  failOnce(/user_version/);
  await launch();
  expect(screen.getByText("Couldn't open your journal")).toBeOnTheScreen();
  expect(stored()).toEqual(before);
  expect(disk.connection.isClosed).toBe(true);
  await tap('Show details');
  expect(screen.getByText(/disk I\/O error/)).toBeOnTheScreen();
  expect(output.reports.at(-1)).toMatch(/open the journal.*disk I\/O error/);
  await tap('Retry');
  expect(control(/^Soup,/)).toBeOnTheScreen();
});

test('a second start-up waits for the first', async () => {
  await prepare({ entries });
  void startUp();
  await startUp();
  expect([useStartup.getState().status, disk.opens]).toEqual(['ready', 1]);
});

test('a failed read is not shown as an empty journal', async () => {
  await launch({ entries });
  disk.connection.beforeStatement = (sql) => {
    if (/DESC/.test(sql)) throw new Error('disk I/O error');
  };
  await launch();
  await tap('History');
  expect(screen.queryByText('No entries yet')).toBeNull();
  disk.connection.beforeStatement = undefined;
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
  await tap('Show details');
  expect(screen.getByText('Error: A bug')).toBeOnTheScreen();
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

test("a failed log's error stays when another food's works, and goes when its own does", async () => {
  await launch({ favorites: [favorite('Kefir', 150, 90), favorite('Plum', 60, 30)] });
  await tap('Favorites');
  failOnce(/INTO entries/);
  await tap(/^Kefir,/);
  await tap(/^Plum,/);
  expect(screen.getByText("Couldn't save Kefir, try again")).toBeOnTheScreen();
  await tap(/^Kefir,/);
  expect([screen.queryByText(/^Couldn't/), stored().entries.length]).toEqual([null, 2]);
});

test('a failed zone change is told, and tried again on the next minute', async () => {
  await launch({ entries });
  failOnce(/UPDATE entries/);
  await resume({ zone: 'Pacific/Kiritimati' });
  expect(screen.getByText(/Couldn't move your days/)).toBeOnTheScreen();
  await wait(60_000);
  expect(stored().entries[0].dayKey).toBe('2026-06-11');
});

describe('when Android recreates the activity', () => {
  test('the database is not opened again, and nothing else runs twice', async () => {
    await launch({ entries });
    await tap('Settings');
    await tap('Lunch reminder');
    await tap('Export');
    await tap('Generate');
    const counts = () => [disk.opens, system.requests, cache.files.size, device.appListeners.size];
    const before = counts();
    await remount();
    // The app that it was shared with may still be reading the export.
    expect([counts(), disk.opens, cache.files.size]).toEqual([before, 1, 1]);

    await add('Cake', '100', '400');
    expect(stored().entries).toHaveLength(2);
    await resume({ zone: 'Asia/Tokyo' });
    expect(system.requests).toBe(before[1] + 1);
  });

  test('an open that is under way is waited for', async () => {
    await launch({ entries });
    slowDown(/user_version/, 1000);
    await launch();
    await remount();
    await wait(1000);
    expect(disk.opens).toBe(1);
    expect(control(/^Soup,/)).toBeOnTheScreen();
  });

  test('a pending Undo still works', async () => {
    await launch({ entries });
    await swipeAway(/^Soup,/);
    await remount();
    await tap('Undo');
    expect(control(/^Soup,/)).toBeOnTheScreen();
  });

  test('a past day that was left open does not take the next entry', async () => {
    await launch({ entries });
    await tap(/^Show Mon 8 Jun/);
    await remount(() => jest.setSystemTime(new Date('2026-06-11T08:00+02:00')));
    await add('Toast', '40');
    expect(stored().entries).toContainEqual(
      expect.objectContaining({ name: 'Toast', eatenAt: '2026-06-11T08:00:00+02:00' }),
    );
  });

  test('a new zone and a new permission are noticed', async () => {
    await launch({ entries });
    await tap('Settings');
    await tap('Lunch reminder');
    system.requests = 0;
    await remount(() => (device.zone = 'Pacific/Kiritimati'));
    expect([stored().entries[0].dayKey, system.requests]).toEqual(['2026-06-11', 1]);
    await remount(() => (system.isGranted = false));
    await tap('Settings');
    expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
  });
});

test('failures reach the console with their cause, and without a food or a search', async () => {
  await launch({ entries, favorites: [favorite('Kefir', 150, 90)] });
  disk.connection.beforeStatement = (sql) => {
    if (/^(REPLACE|DELETE)|instr/.test(sql)) throw new Error(`disk I/O error in ${sql}`);
  };
  await swipeAway(/^Soup,/);
  await tap('Favorites');
  await tap(/^Kefir,/);
  await tap('History');
  await type('Search entries', 'lentil');
  await wait(200);
  await add('Haggis', '100', '400');

  const causes = output.reports.map((line) => line.match(/^Couldn't (.*?): .*disk I\/O/)?.[1]);
  expect(causes).toEqual(expect.arrayContaining(['delete', 'save', 'read history']));
  expect(output.reports.join()).not.toMatch(/soup|kefir|lentil|haggis/i);
});
