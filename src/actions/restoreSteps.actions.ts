// The steps of the Restore screen: read the file, perhaps ask, preview, write.
import { refusalOfSize } from '@/lib/backup/readFile';
import { failureMessage } from '@/lib/failure';
import { filePicker } from '@/services/filePicker/filePicker.service';
import type { PickedFile } from '@/services/filePicker/filePicker.types';
import { reportError } from '@/services/log.service';
import { showNotice } from '@/stores/notice.store';
import { READING, useRestore } from '@/stores/restore.store';
import type { FileContents, Finding, Pace } from '@/types/backup.types';
import type { DateOrder } from '@/types/time.types';

import { tryTo } from './attempt';
import { examineFile, restore } from './restore.actions';

const CANCELLED = new Error('The restore was cancelled');

/** The work on one file. */
let visit: { isOpen: boolean; isBusy: boolean; bytes?: Uint8Array } = {
  isOpen: false,
  isBusy: false,
};

/** Ignored while an earlier step is under way. */
async function step(
  label: string,
  what: string,
  work: (pace: Pace) => Promise<Finding | void>,
): Promise<'done' | 'failed' | 'cancelled' | 'ignored'> {
  const own = visit;
  if (own.isBusy || !own.isOpen) return 'ignored';
  own.isBusy = true;
  useRestore.setState({ progress: { label, percent: 0 }, failure: null });
  try {
    const finding = await work(async (share) => {
      if (!own.isOpen) throw CANCELLED;
      useRestore.setState({ progress: { label, percent: Math.round(share * 100) } });
    });
    // After the last step the screen closes, and its progress stays until it has.
    if (own.isOpen && finding) useRestore.setState({ progress: null, finding });
    own.isBusy = !finding;
    return 'done';
  } catch (error) {
    own.isBusy = false;
    if (error === CANCELLED) return 'cancelled';
    reportError(what, error);
    const message = `${failureMessage(what, error)}. Nothing was changed.`;
    if (own.isOpen) useRestore.setState({ progress: null, failure: message });
    else showNotice({ topic: 'restore', message, isError: true });
    return 'failed';
  }
}

/** Works on `file` until the returned function is called, which cancels whatever is under way. */
export function openFile(file: PickedFile): () => void {
  const own: typeof visit = { isOpen: true, isBusy: false };
  visit = own;
  void step(READING, 'read the file', async (pace) => {
    try {
      const refusal = refusalOfSize(file.size);
      if (refusal) return refusal;
      own.bytes = await file.read();
    } finally {
      void tryTo('remove the copy of a picked file', async () => filePicker.removeCopies());
    }
    return examineFile(own.bytes, pace);
  });
  return () => {
    own.isOpen = false;
    own.bytes = undefined;
    useRestore.setState(useRestore.getInitialState());
  };
}

export function answerDateOrder(order: DateOrder): void {
  const { bytes } = visit;
  if (bytes) void step(READING, 'read the file', (pace) => examineFile(bytes, pace, order));
}

/** Resolves to whether the screen is still open on a restore that is done. */
export async function confirmRestore(contents: FileContents): Promise<boolean> {
  const own = visit;
  const outcome = await step('Restoring…', 'restore', (pace) => restore(contents, pace));
  if (outcome === 'cancelled') {
    showNotice({ topic: 'restore', message: 'Restore cancelled. Nothing was changed.' });
  }
  return outcome === 'done' && own.isOpen;
}
