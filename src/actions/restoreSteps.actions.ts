// The steps of a restore: pick a file, read it, perhaps ask, preview, write.
import { refusalOfSize } from '@/lib/backup/readFile';
import { failureMessage } from '@/lib/failure';
import { filePicker } from '@/services/filePicker/filePicker.service';
import type { PickedFile } from '@/services/filePicker/filePicker.types';
import { reportError } from '@/services/log.service';
import { showNotice } from '@/stores/notice.store';
import { useRestore } from '@/stores/restore.store';
import type { FileContents, Finding, Pace } from '@/types/backup.types';
import type { DateOrder } from '@/types/time.types';

import { attempt, tryTo } from './attempt';
import { examineFile, restore } from './restore.actions';

/** `what` completes "Couldn't …". */
const READ = { label: 'Reading the file…', what: 'read the file' };
const WRITE = { label: 'Restoring…', what: 'restore' };
const CANCELLED = new Error('The restore was cancelled');

/**
 * Shows the work's progress and then its finding. Resolves to whether it was done with its file
 * still open. Ignored while other work is under way.
 */
async function runStep(
  step: typeof READ,
  work: (pace: Pace) => Promise<Finding | void>,
): Promise<boolean> {
  const { file, stage: before } = useRestore.getState();
  if (!file || before?.kind === 'working') return false;
  const isOpen = (): boolean => useRestore.getState().file === file;
  const pace: Pace = async (share) => {
    if (!isOpen()) throw CANCELLED;
    const percent = Math.round(share * 100);
    useRestore.setState({ stage: { kind: 'working', label: step.label, percent }, failure: null });
  };

  try {
    await pace(0);
    const finding = await work(pace);
    // After the last step the screen closes, and its progress stays until it has.
    if (finding && isOpen()) useRestore.setState({ stage: finding });
    return isOpen();
  } catch (error) {
    if (error !== CANCELLED) {
      reportError(step.what, error);
      const message = `${failureMessage(step.what, error)}. Nothing was changed.`;
      if (isOpen()) useRestore.setState({ stage: before, failure: message });
      else showNotice({ topic: 'restore', message, isError: true });
    } else if (step === WRITE) {
      showNotice({ topic: 'restore', message: 'Restore cancelled. Nothing was changed.' });
    }
    return false;
  }
}

async function readPicked(file: PickedFile, pace: Pace): Promise<Finding> {
  try {
    return refusalOfSize(file.size) ?? (await examineFile(await file.read(), pace));
  } finally {
    void tryTo('remove the copy of a picked file', async () => filePicker.removeCopies());
  }
}

/** Resolves to whether a file was picked, which is then being read. */
export async function pickFile(): Promise<boolean> {
  if (useRestore.getState().isPicking) return false;
  useRestore.setState({ isPicking: true });
  let isPicked = false;
  await attempt('open that file', async () => {
    const file = await filePicker.pick();
    if (!file) return;
    isPicked = true;
    useRestore.setState({ file, stage: null });
    void runStep(READ, (pace) => readPicked(file, pace));
  });
  useRestore.setState({ isPicking: false });
  return isPicked;
}

export function answerDateOrder(bytes: Uint8Array, order: DateOrder): void {
  void runStep(READ, (pace) => examineFile(bytes, pace, order));
}

/** Resolves to whether the screen is still open on a restore that is done. */
export function confirmRestore(contents: FileContents): Promise<boolean> {
  return runStep(WRITE, (pace) => restore(contents, pace));
}

/** Cancels whatever is under way. */
export function closeFile(): void {
  useRestore.setState({ file: null, stage: null, failure: null });
}
