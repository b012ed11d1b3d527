/** A phone runs one copy of the app, so there is nothing to claim. */
export async function claimJournal(): Promise<void> {}
