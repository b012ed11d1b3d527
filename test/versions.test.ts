import reanimated from 'react-native-reanimated/package.json';

import app from '../app.json';
import lockfile from '../package-lock.json';
import manifest from '../package.json';

test('Reanimated keeps a finished animation when the app leaves, and `expo install` leaves it be', () => {
  // 4.5.1, which Expo pins, can show the ring's old value on return.
  expect(reanimated.version.localeCompare('4.5.5', 'en', { numeric: true })).not.toBe(-1);
  expect(manifest.expo?.install.exclude).toContain('react-native-reanimated');
});

test('the app, the package and the lockfile have one version', () => {
  expect([app.expo.version, lockfile.version]).toEqual([manifest.version, manifest.version]);
});
