// Adds the service worker to a web build: node scripts/build-worker.mjs <folder>
import path from 'node:path';

import { generateSW } from 'workbox-build';

const [folder] = process.argv.slice(2);

const { count, size, warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*'],
  // Not the default, which leaves out assets/node_modules, and with it SQLite and the fonts.
  globIgnores: ['metadata.json', 'sw.js'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  ignoreURLParametersMatching: [/./],
  // A new build waits, so an open page keeps its own files. See offlineCopy.web.ts.
  skipWaiting: false,
  swDest: path.join(folder, 'sw.js'),
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
});
// A file that was skipped would be missing offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`Offline copy: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
