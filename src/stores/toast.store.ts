import { create } from 'zustand';

import type { Entry } from '@/types/journal.types';

export const SAVE_FAILED = "Couldn't save, try again";

export interface Toast {
  kind: 'error' | 'deletion' | 'notice';
  message: string;
  action?: { label: string; run: () => Promise<void> };
  /** What a deletion's Undo brings back. */
  deleted?: Entry[];
}

/** One toast of each kind is kept. A newer one replaces it, and a lower kind waits its turn. */
type Toasts = Partial<Record<Toast['kind'], Toast>>;

export const useToasts = create<Toasts>(() => ({}));

export function visibleToast({ error, deletion, notice }: Toasts): Toast | undefined {
  return error ?? deletion ?? notice;
}

export function showToast(toast: Toast): void {
  const visible = visibleToast(useToasts.getState());
  // A notice that was already seen doesn't come back afterwards.
  if (visible?.kind === 'notice') dismissToast(visible);
  useToasts.setState({ [toast.kind]: toast });
}

export function dismissToast(toast: Toast): void {
  if (useToasts.getState()[toast.kind] === toast) useToasts.setState({ [toast.kind]: undefined });
}

export function clearToasts(): void {
  useToasts.setState({}, true);
}

/** For actions that have no form to show an error in. Resolves to whether the work was done. */
export async function attempt(work: () => Promise<unknown>, message: string): Promise<boolean> {
  try {
    await work();
    return true;
  } catch {
    showToast({ kind: 'error', message });
    return false;
  }
}

/** An Undo that fails is offered again, since the toast holds the only copy of what it restores. */
export function undoWith(work: () => Promise<unknown>): Toast['action'] {
  const run = async (): Promise<void> => {
    try {
      await work();
    } catch {
      showToast({ kind: 'error', message: "Couldn't undo", action: { label: 'Try again', run } });
    }
  };
  return { label: 'Undo', run };
}
