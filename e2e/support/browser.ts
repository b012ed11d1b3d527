import { createServer } from 'node:http';

import sirv from 'sirv';

import { findBrowser } from '../../scripts/browser.cjs';

export const LAUNCH = { executablePath: findBrowser(), args: ['--disable-quic'] };

/** Serves a web build on a free loopback port. `options` are sirv's. */
export async function serveBuild(folder = 'dist', options = {}) {
  let files = sirv(folder, options);
  const server = createServer((request, response) => files(request, response));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Puts another build in its place. */
    publish(next) {
      files = sirv(next, options);
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/** Leaves the app for a page of the same origin, which frees its database. */
async function leaveApp(page) {
  await page.goto(new URL('/metadata.json', page.url()).href);
}

/** Runs in the page. expo-sqlite keeps a pool of files, each with its path in a 4096-byte header. */
async function accessPool(replacement) {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const files = [];
  for await (const handle of pool.values()) {
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    const isJournal = new TextDecoder().decode(bytes.subarray(0, 512)).includes('journal.db\0');
    if (replacement === undefined)
      files.push({ isJournal, base64: bytes.subarray(4096).toBase64() });
    else if (isJournal) {
      const stream = await handle.createWritable();
      await stream.write(new Blob([bytes.subarray(0, 4096), Uint8Array.fromBase64(replacement)]));
      await stream.close();
    }
  }
  return files;
}

/** Closes the app, which must have run once, and swaps its database file for `bytes`. */
export async function replaceDatabase(page, bytes) {
  await leaveApp(page);
  const base64 = Buffer.from(bytes).toString('base64');
  // The worker lets go of the files a moment after its page.
  for (let tries = 50; ; tries--) {
    try {
      return await page.evaluate(accessPool, base64);
    } catch (error) {
      if (tries === 0) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}

/** Closes the app and reads every file that SQLite has used. */
export async function readDatabaseFiles(page) {
  await leaveApp(page);
  const files = await page.evaluate(accessPool, undefined);
  return files.map(({ isJournal, base64 }) => ({
    isJournal,
    bytes: Buffer.from(base64, 'base64'),
  }));
}

export async function storeSettings(page, settings) {
  const row = typeof settings === 'string' ? settings : JSON.stringify(settings);
  // With a revision that is ahead of any copy that the app has made.
  const items = { 'mmkv.default\\settings': row, 'settings revision': Date.now() };
  await page.evaluate((all) => void Object.assign(localStorage, all), items);
}
