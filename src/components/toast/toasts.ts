import { runUndo } from '@/actions/undo.actions';
import { dropNotice, useNotices, type Notice } from '@/stores/notice.store';
import { dropUndo, useUndos, type PendingUndo } from '@/stores/undo.store';

export interface Toast extends Pick<Notice, 'message' | 'action' | 'isError'> {
  key: string;
  /** What it shows. Its time starts again when this changes. */
  subject: PendingUndo | Notice;
  note?: string;
  /** It stays until it is dismissed. */
  isLasting: boolean;
  isRunning?: boolean;
  /** It follows a tap that the user may well repeat. */
  followsLog: boolean;
  /** It leaves the buttons at the rows' ends free, since the next tap may be for any of them. */
  isNarrow?: boolean;
  close: () => void;
}

function ofUndo(undo: PendingUndo): Toast {
  const { id, kind, message, status, failure } = undo;
  return {
    key: `undo ${id}`,
    subject: undo,
    message,
    note: failure,
    action: { label: failure ? 'Try again' : 'Undo', run: () => void runUndo(id) },
    isLasting: failure !== undefined,
    isRunning: status === 'running',
    followsLog: kind === 'log',
    isNarrow: kind === 'again',
    close: () => dropUndo(id),
  };
}

function ofNotice(notice: Notice): Toast {
  const { topic, ...shown } = notice;
  return {
    ...shown,
    key: topic,
    subject: notice,
    isLasting: notice.action !== undefined,
    followsLog: false,
    close: () => dropNotice(topic),
  };
}

export function currentToasts(): Toast[] {
  return [...useUndos.getState().undos.map(ofUndo), ...useNotices.getState().notices.map(ofNotice)];
}

export function watchToasts(listener: () => void): () => void {
  const stops = [useUndos.subscribe(listener), useNotices.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}
