// localStorage can be read before the first paint, but a browser writes it to disk seconds later,
// and loses it if it is killed before. So each write is numbered, and copied to IndexedDB.
import { reportError } from '../log.service';
import type { SettingsRow } from './storage.types';

const ROW = 'mmkv.default\\settings';
const REVISION = 'settings revision';
const COPIES = 'settings';

interface Copy {
  revision: number;
  /** Null once the row has been cleared. */
  json: string | null;
}

function answerTo<T>(request: IDBRequest<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

let database: Promise<IDBDatabase> | undefined;

async function copies(mode: IDBTransactionMode): Promise<IDBObjectStore> {
  if (!database) {
    const opening = indexedDB.open(COPIES);
    opening.onupgradeneeded = () => opening.result.createObjectStore(COPIES);
    database = answerTo(opening);
  }
  return (await database).transaction(COPIES, mode, { durability: 'strict' }).objectStore(COPIES);
}

let lastRevision = 0;
const presentRevision = (): number =>
  Math.max(lastRevision, Number(localStorage.getItem(REVISION)));

function writeRow({ revision, json }: Copy): void {
  lastRevision = revision;
  if (json === null) return [ROW, REVISION].forEach((key) => localStorage.removeItem(key));
  localStorage.setItem(REVISION, String(revision));
  localStorage.setItem(ROW, json);
}

function writeBoth(json: string | null): void {
  const copy = { revision: presentRevision() + 1, json };
  writeRow(copy);
  copies('readwrite')
    .then((store) => answerTo(store.put(copy, ROW)))
    .catch((cause) => reportError('copy the settings', cause));
}

export const settingsRow: SettingsRow = {
  get: () => localStorage.getItem(ROW) ?? undefined,
  set: writeBoth,
  clear: () => writeBoth(null),

  async recover() {
    const copy = await answerTo<Copy | undefined>((await copies('readonly')).get(ROW));
    const isAhead = copy !== undefined && copy.revision > presentRevision();
    if (isAhead) writeRow(copy);
    return isAhead;
  },
};
