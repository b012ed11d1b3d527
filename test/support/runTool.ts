import { spawnSync } from 'node:child_process';
import path from 'node:path';

/** Runs a package's command, with no network. */
export const runTool = (script, args, options) =>
  spawnSync(process.execPath, [path.resolve('node_modules', script), ...args], {
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    ...options,
  });
