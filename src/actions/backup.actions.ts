import { backupFileName, writeBackup } from '@/lib/backup/writeBackup';
import { read } from '@/queries/read';
import { loadWholeJournal } from '@/queries/wholeJournal';
import { exporter } from '@/services/exporter/exporter.service';
import { changeBackupFacts } from '@/services/storage/backupFacts';
import type { Repositories } from '@/services/storage/storage.types';
import { useBackup } from '@/stores/backup.store';
import { refreshClock } from '@/stores/clock.store';
import { showNotice } from '@/stores/notice.store';

import { attempt } from './attempt';
import { commit } from './commit';

/** Hands over the file, and resolves to whether that counts as a backup. */
type Delivery = (fileName: string, text: string) => Promise<boolean>;

async function isEmpty({ entries, favorites }: Repositories): Promise<boolean> {
  return (await entries.count()) === 0 && (await favorites.list()).length === 0;
}

async function writeAndDeliver(deliver: Delivery): Promise<void> {
  const { today } = refreshClock();
  const { journal, held } = await read(async (repositories) => ({
    journal: await loadWholeJournal(repositories),
    held: await repositories.entries.runs(),
  }));
  const text = writeBackup(journal, today);

  // Asked anew, so that no file is left behind an erase that was waiting for its turn.
  if (journal.entries.length + journal.favorites.length === 0 || (await read(isEmpty))) {
    return showNotice({ topic: 'backup', message: 'No entries to back up yet' });
  }
  if (!(await deliver(backupFileName(today), text))) return;
  // On a full disk the file is what matters, so this failure must not read as the backup's.
  await attempt('note the day of this backup', () =>
    commit(({ meta }) => changeBackupFacts(meta, { madeOn: today, held, dismissedOn: null })),
  );
}

/** Ignored while one is under way: Android refuses a second share sheet. */
async function makeBackup(deliver: Delivery): Promise<void> {
  if (useBackup.getState().isBackingUp) return;
  useBackup.setState({ isBackingUp: true });
  await attempt('back up', () => writeAndDeliver(deliver));
  useBackup.setState({ isBackingUp: false });
}

/** Where this is so, sharing is a second choice, which may save nothing and so doesn't count. */
export const BACKS_UP_TO_FOLDER = exporter.saveBackup !== undefined;

export function shareBackup(): Promise<void> {
  return makeBackup(async (fileName, text) => {
    await exporter.shareBackup(fileName, text);
    return !BACKS_UP_TO_FOLDER;
  });
}

export function backUp(): Promise<void> {
  const { saveBackup } = exporter;
  if (!saveBackup) return shareBackup();
  return makeBackup(async (fileName, text) => {
    const isSaved = await saveBackup(fileName, text);
    if (isSaved) showNotice({ topic: 'backup', message: 'Backup saved' });
    return isSaved;
  });
}

export async function dismissBackupLine(): Promise<void> {
  await attempt('save', () =>
    commit(({ meta }, { today }) => changeBackupFacts(meta, { dismissedOn: today })),
  );
}
