// A CSV row has no id, so its entry gets a UUID of version 8, which is kept for an app's own use.
// A later backup may hold the same entry under its first id, and must not add it again.
const VERSION_AT = 14;

export const asCsvId = (uuid: string): string =>
  `${uuid.slice(0, VERSION_AT)}8${uuid.slice(VERSION_AT + 1)}`;

export const isFromCsv = ({ id }: { id: string }): boolean => id[VERSION_AT] === '8';
