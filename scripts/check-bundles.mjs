// Builds the phone bundles, which catches imports that only the browser accepts.
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const LIMIT = 5_500_000;
const HERMES_MAGIC = 'c61fbc03c103191f';

const folder = mkdtempSync(path.join(tmpdir(), 'food-journal-bundles-'));
try {
  // As in a release, where the debug data goes into the source map.
  execSync(`npx expo export -p ios -p android --source-maps --output-dir "${folder}"`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const bundle = readFileSync(path.join(folder, fileMetadata[platform].bundle));
    console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of Hermes bytecode`);
    if (bundle.toString('hex', 0, 8) !== HERMES_MAGIC) throw new Error('Not Hermes bytecode');
    if (bundle.length > LIMIT) throw new Error(`The ${platform} bundle is over ${LIMIT / 1e6} MB`);
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
