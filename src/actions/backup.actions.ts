import { backupFileName, writeBackup } from '@/lib/backup/writeBackup';
import { read } from '@/queries/read';
import { loadWholeJournal } from '@/queries/wholeJournal';
import { exporter } from '@/services/exporter/exporter.service';
import { filePicker } from '@/services/filePicker/filePicker.service';
import { changeBackupFacts } from '@/services/storage/backupFacts';
import { useBackup } from '@/stores/backup.store';
import { refreshClock } from '@/stores/clock.store';
import { showNotice } from '@/stores/notice.store';

import { attempt } from './attempt';
import { commit } from './commit';

async function writeAndShare(): Promise<void> {
  const { today } = refreshClock();
  const { journal, held } = await read(async (repositories) => ({
    journal: await loadWholeJournal(repositories),
    held: await repositories.entries.runs(),
  }));
  const text = writeBackup(journal, today);

  // Asked anew, so that no file is left behind an erase that was waiting for its turn.
  const remaining = await read(({ entries }) => entries.list({ order: 'newest', limit: 1 }));
  if (journal.entries.length === 0 || remaining.length === 0) {
    return showNotice({ topic: 'backup', message: 'No entries to back up yet' });
  }
  await exporter.shareBackup(backupFileName(today), text);
  // On a full disk the file is what matters, so this failure must not read as the backup's.
  await attempt('note the day of this backup', () =>
    commit(({ meta }) => changeBackupFacts(meta, { madeOn: today, held, dismissedOn: null })),
  );
}

/** Ignored while one is under way: Android refuses a second share sheet. */
export async function backUp(): Promise<void> {
  if (useBackup.getState().isBackingUp) return;
  useBackup.setState({ isBackingUp: true });
  await attempt('back up', writeAndShare);
  useBackup.setState({ isBackingUp: false });
}

export async function dismissBackupLine(): Promise<void> {
  await attempt('save', () =>
    commit(({ meta }, { today }) => changeBackupFacts(meta, { dismissedOn: today })),
  );
}

/** Resolves to whether there is now a new file to restore from. */
export async function pickFile(): Promise<boolean> {
  const { isPicking, picked: before } = useBackup.getState();
  if (isPicking) return false;
  useBackup.setState({ isPicking: true });
  await attempt('open that file', async () => {
    const picked = await filePicker.pick();
    if (picked) useBackup.setState({ picked });
  });
  useBackup.setState({ isPicking: false });
  const { picked } = useBackup.getState();
  return picked !== null && picked !== before;
}
