import {
  dropUndo,
  findUndo,
  isLog,
  putUndo,
  useUndos,
  type PendingUndo,
  type UndoStep,
} from '@/stores/undo.store';

import { tryTo } from './attempt';
import { commit } from './commit';

/** More toasts than this would bury the list that is being tapped. */
const MOST_LOGS = 3;

let lastId = 0;

const offeredLogs = (): PendingUndo[] =>
  useUndos.getState().undos.filter((undo) => isLog(undo) && undo.status === 'offered');

export function offerUndo(kind: PendingUndo['kind'], message: string, step: UndoStep): void {
  putUndo({ id: ++lastId, kind, message, steps: [step], status: 'offered' });
  for (const { id } of offeredLogs().slice(0, -MOST_LOGS)) dropUndo(id);
}

/** Closes the toasts of one-tap logs. Their entries can still be deleted. */
export function closeLogToasts(): void {
  for (const { id } of offeredLogs()) dropUndo(id);
}

/** Joins the Undo of this kind that is on offer, if there is one. */
export function joinUndo(
  kind: PendingUndo['kind'],
  describe: (count: number) => string,
  step: UndoStep,
): void {
  const open = findUndo((undo) => undo.kind === kind && undo.status === 'offered');
  if (!open) return offerUndo(kind, describe(1), step);
  const steps = [step, ...open.steps];
  putUndo({ ...open, steps, message: describe(steps.length) });
}

/** One that fails stays on offer until it works or is dismissed. */
export async function runUndo(id: number): Promise<void> {
  const undo = findUndo((other) => other.id === id && other.status !== 'running');
  if (!undo) return;
  putUndo({ ...undo, status: 'running' });
  const failure = await tryTo('undo', () =>
    commit(async (repositories) => {
      for (const step of undo.steps) await step(repositories);
    }),
  );
  if (!failure) dropUndo(id);
  // "Delete all data" may have taken it meanwhile.
  else if (findUndo((other) => other.id === id)) putUndo({ ...undo, status: 'failed', failure });
}
