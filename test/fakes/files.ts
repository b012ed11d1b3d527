// Follows expo-file-system, expo-print and expo-sharing 57, including what they refuse.
import { disk } from './disk';

export const cache = {};

export function resetFiles() {
  Object.assign(cache, {
    files: new Map(),
    /** The user's own files, by the content URI that Android's picker gives. */
    documents: new Map(),
    reads: 0,
    folders: new Set(),
    shared: [],
    printJobs: [],
    printer: 'works',
  });
}

const ROOT = 'file:///cache';
const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const inside = (folder) => [...cache.files.keys()].filter((uri) => uri.startsWith(`${folder}/`));

class Directory {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return cache.folders.has(this.uri);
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
  if (!cache.folders.has(uri.slice(0, uri.lastIndexOf('/')))) throw new Error('No such folder');
  if (cache.files.has(uri) && !overwrite) throw new Error('It already exists');
  cache.files.set(uri, content);
}

class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  create({ overwrite } = {}) {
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
    put(this.uri, content, true);
  }
  delete() {
    if (!cache.files.delete(this.uri)) throw new Error('It does not exist');
  }
  async move(destination, { overwrite } = {}) {
    await Promise.resolve();
    put(destination.uri, cache.files.get(this.uri), overwrite);
    cache.files.delete(this.uri);
    this.uri = destination.uri;
  }
}

export const fileSystem = { Directory, File, Paths: { cache: new Directory(ROOT) } };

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
    cache.shared.push({ name: uri.split('/').at(-1), content: cache.files.get(uri), ...options });
  },
};
