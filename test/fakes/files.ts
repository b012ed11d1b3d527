// Follows expo-file-system, expo-print and expo-sharing 57, including what they refuse.
import { Platform } from 'react-native';

import { disk } from './disk';

export const cache = {};

export function resetFiles() {
  Object.assign(cache, {
    files: new Map(),
    /** The user's own files, by the content URI that Android's picker gives. */
    documents: new Map(),
    reads: 0,
    folders: new Set(),
    /** What the user does in Android's folder picker: 'picks' or 'cancels'. */
    folderPicker: 'picks',
    shared: [],
    /** 'closes' at once or 'stays' up, until `closeShareSheet` is called. */
    shareSheet: 'closes',
    closeShareSheet: null,
    printJobs: [],
    printer: 'works',
  });
}

const ROOT = 'file:///cache';
const PICKED_FOLDER = 'content://documents/tree/Backups';
const isContent = (uri) => uri.startsWith('content://');
const nameOf = (uri) => uri.split('/').at(-1);
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const inside = (folder) => [...cache.files.keys()].filter((uri) => uri.startsWith(`${folder}/`));

/** The files in the folder that the user picked, oldest first. */
export const savedFiles = () =>
  [...cache.documents]
    .filter(([uri]) => parentOf(uri) === PICKED_FOLDER)
    .map(([uri, content]) => ({ name: nameOf(uri), content }));

/** What "Back up" has made on this platform. */
export const backups = () => (Platform.OS === 'android' ? savedFiles() : cache.shared);

class Directory {
  static async pickDirectoryAsync() {
    if (cache.folderPicker === 'picks') return new Directory(PICKED_FOLDER);
    const cancelled = new Error('The file picker was cancelled by the user');
    throw Object.assign(cancelled, { code: 'ERR_PICKER_CANCELLED' });
  }
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return cache.folders.has(this.uri);
  }
  get name() {
    return nameOf(this.uri);
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
  list() {
    if (!this.exists) throw new Error('It does not exist');
    const folders = [...cache.folders].filter((uri) => parentOf(uri) === this.uri);
    return folders.map((uri) => new Directory(uri));
  }
  /** As Android's provider does, it numbers a name that is taken. */
  createFile(name) {
    let file = new File(this, name);
    for (let n = 1; cache.documents.has(file.uri); n++)
      file = new File(this, name.replace(/\.\w+$/, ` (${n})$&`));
    cache.documents.set(file.uri, '');
    return file;
  }
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    cache.folders.add(this.uri);
  }
  delete() {
    if (!cache.folders.delete(this.uri)) throw new Error('It does not exist');
    inside(this.uri).forEach((uri) => cache.files.delete(uri));
  }
}

function put(uri, content, overwrite) {
  if (!cache.folders.has(parentOf(uri))) throw new Error('No such folder');
  if (cache.files.has(uri) && !overwrite) throw new Error('It already exists');
  cache.files.set(uri, content);
}

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  create({ overwrite } = {}) {
    if (isContent(this.uri)) throw new Error('File.create does not work with content:// uris');
    put(this.uri, '', overwrite);
  }
  get size() {
    return (cache.files.get(this.uri) ?? cache.documents.get(this.uri))?.length ?? null;
  }
  async bytes() {
    const content = cache.files.get(this.uri) ?? cache.documents.get(this.uri);
    if (content === undefined) throw new Error('No such file');
    cache.reads++;
    return new Uint8Array(Buffer.from(content));
  }
  /** Asynchronous, as it is from SDK 58 on. */
  async write(content) {
    await Promise.resolve();
    if (disk.isFull) throw new Error('write failed: ENOSPC (No space left on device)');
    if (cache.documents.has(this.uri)) cache.documents.set(this.uri, content);
    else put(this.uri, content, true);
  }
  delete() {
    const files = isContent(this.uri) ? cache.documents : cache.files;
    if (!files.delete(this.uri)) throw new Error('It does not exist');
  }
  async move(destination, { overwrite } = {}) {
    await Promise.resolve();
    put(destination.uri, cache.files.get(this.uri), overwrite);
    cache.files.delete(this.uri);
    this.uri = destination.uri;
  }
}

export const fileSystem = {
  Directory,
  File,
  Paths: { cache: new Directory(ROOT), document: new Directory('file:///app/Documents') },
};

export const print = {
  async printToFileAsync(options) {
    if (cache.printer === 'fails') throw new Error('Printing did not complete');
    if (cache.printer === 'hangs') await new Promise((end) => (cache.endPrint = end));
    const uri = `${ROOT}/Print/${cache.printJobs.push(options)}.pdf`;
    cache.folders.add(`${ROOT}/Print`);
    put(uri, options.html);
    return { uri };
  },
};

export const sharing = {
  /** Resolves the same way whether the user sends or cancels. */
  async shareAsync(uri, options) {
    if (!cache.files.has(uri)) throw new Error('No such file');
    if (Platform.OS === 'android' && cache.closeShareSheet)
      throw new Error('Another share request is being processed now.');
    cache.shared.push({ name: nameOf(uri), content: cache.files.get(uri), ...options });
    if (cache.shareSheet === 'stays') await new Promise((close) => (cache.closeShareSheet = close));
    cache.closeShareSheet = null;
  },
};
