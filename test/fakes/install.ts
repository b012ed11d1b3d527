import { Platform, TextInput } from 'react-native';
import { version } from 'react-native/package.json';

import { resetDialogs } from './androidDialogs';
import { captureConsole, output } from './console';
import { resetDevice } from './device';
import { resetDisk } from './disk';
import { resetPicker } from './documentPicker';
import { resetFiles } from './files';
import { setKeyboard } from './keyboard';
import { resetNotifications } from './notifications';

jest.mock('expo-sqlite', () => jest.requireActual('./disk').sqlite);
jest.mock('react-native-mmkv', () => jest.requireActual('./disk').mmkv);
jest.mock('expo-localization', () => jest.requireActual('./device').localization);
jest.mock('expo-notifications', () => jest.requireActual('./notifications').notifications);
jest.mock('expo-file-system', () => jest.requireActual('./files').fileSystem);
jest.mock('expo-document-picker', () => jest.requireActual('./documentPicker').documentPicker);
// A phone has no Buffer, and with one this library takes Expo's TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});
jest.mock('expo-print', () => jest.requireActual('./files').print);
jest.mock('expo-sharing', () => jest.requireActual('./files').sharing);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, useFonts: () => [true, null] }));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: jest.requireActual('./device').appState,
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () =>
  jest.requireActual('./androidDialogs').nativeDialog('date'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () =>
  jest.requireActual('./androidDialogs').nativeDialog('time'),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock(
  'react-native-keyboard-controller',
  () => jest.requireActual('./keyboard').keyboardController,
);
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  SafeAreaListener: ({ children }) => children,
}));
jest.mock('uniwind', () => {
  const uniwind = jest.requireActual('uniwind');
  const grey = (names) => (Array.isArray(names) ? names.map(grey) : '#808080');
  uniwind.Uniwind.getCSSVariable = grey;
  return { ...uniwind, useCSSVariable: grey, useResolveClassNames: () => ({}) };
});

// The preset claims version 1000, and uniwind goes by the version.
const [major, minor] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

afterEach(() => expect(output.noise).toEqual([]));

beforeEach(async () => {
  // The real TextInput has it, and the preset's does not.
  TextInput.prototype.setSelection = jest.fn();
  captureConsole();
  setKeyboard();
  resetDevice();
  resetNotifications();
  resetFiles();
  resetPicker();
  resetDialogs();
  await resetDisk();
  jest.useFakeTimers({
    now: new Date('2026-06-10T12:40:00+02:00'),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
});
