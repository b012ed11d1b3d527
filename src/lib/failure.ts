/** In the words of SQLite, Android, iOS and browsers. */
const FULL = /disk is full|no space left|ENOSPC|enough space|out of space|quota/i;

export function isStorageFull(error: unknown): boolean {
  return FULL.test(String(error));
}

/** What to tell the user. `what` completes "Couldn't …". */
export function failureMessage(what: string, error: unknown): string {
  return isStorageFull(error) ? `Couldn't ${what}: storage is full` : `Couldn't ${what}, try again`;
}
