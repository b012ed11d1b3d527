import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { disk } from '@test/fakes/disk';
import { cache, savedFiles } from '@test/fakes/files';
import { entry } from '@test/support/journal';
import { launch, tap, wait } from '@test/support/phone';

const NAME = 'food-journal-backup-2026-06-10.json';
const SHARED = [{ name: NAME, mimeType: 'application/json', UTI: 'public.json' }];
const shown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

beforeEach(async () => {
  await launch({ entries: [entry('Rice', '2026-06-10T12:00')] });
  await tap('Settings');
});

if (Platform.OS === 'ios') {
  test('a backup goes to the share sheet, which can save it to Files', async () => {
    await tap(/^Back up/);
    shown('Last made today');
    expect([cache.shared, savedFiles()]).toMatchObject([SHARED, []]);
    expect(screen.queryByText('Share a backup')).toBeNull();
  });
} else {
  test('a backup is written to the folder that is picked, beside an earlier one', async () => {
    await tap(/^Back up/);
    shown('Backup saved');
    shown('Last made today');
    await wait(1000);
    await tap(/^Back up/);
    const entryCounts = savedFiles().map(({ content }) => JSON.parse(content).entries.length);
    expect([savedFiles()[0].name, entryCounts, cache.shared]).toEqual([NAME, [1, 1], []]);
  });

  test('backing out of the folder picker is no backup, and no error', async () => {
    cache.folderPicker = 'cancels';
    await tap(/^Back up/);
    shown('None made yet');
    expect([savedFiles(), screen.queryByText(/Couldn't|saved/)]).toEqual([[], null]);
  });

  test('a write that fails leaves no file, and is not counted', async () => {
    disk.isFull = true;
    await tap(/^Back up/);
    shown("Couldn't back up: storage is full");
    shown('None made yet');
    expect(savedFiles()).toEqual([]);
  });

  test('a backup can be shared, which is not counted since it may be saved nowhere', async () => {
    await tap('Share a backup');
    expect(cache.shared).toMatchObject(SHARED);
    shown('None made yet');
  });
}

test('a tap while the share sheet is opening asks for no second one', async () => {
  cache.shareSheet = 'stays';
  const button = Platform.OS === 'ios' ? /^Back up/ : 'Share a backup';
  await tap(button);
  await wait(1000);
  await tap(button);
  expect([cache.shared.length, screen.queryByText(/Couldn't/)]).toEqual([1, null]);
});
