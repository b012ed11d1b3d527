/** Leaves the cause of a fault in the device's console. `what` is fixed text, never the user's. */
export function reportError(what: string, cause: unknown): void {
  console.warn(`Couldn't ${what}:`, cause);
}
