// No test's device is in this zone, as Hermes's Date is not after a flight.
process.env.TZ = 'Pacific/Pago_Pago';

const supportsReactCompiler = require('./app.json').expo.experiments.reactCompiler;

const ALIASES = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };
const UNCOMPILED =
  '(jest-)?react-native|@react-native|@react-navigation|expo|@expo|heroui-native|uniwind|p-timeout|@exodus/bytes|react-error-boundary';
const PURE = ['src/lib/**', 'src/services/storage', 'test'].map(
  (dir) => `<rootDir>/${dir}/*.test.ts`,
);

// As in Metro, the React Compiler compiles the app's own code, and neither packages nor tests.
const APP_CODE = '^(?!.*(node_modules|\\.test\\.)).*/src/.*\\.tsx?$';
const compiler = (platform) => [
  'babel-jest',
  { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler } },
];

const phone = (platform, other) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/{actions,queries}/**/*.test.ts', '<rootDir>/src/**/*.test.tsx'],
  transform: { [APP_CODE]: compiler(platform) },
  testPathIgnorePatterns: [`\\.${other}\\.test\\.`],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/fakes/install.ts'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED})`],
  moduleNameMapper: {
    ...ALIASES,
    '\\.css$': '<rootDir>/test/fakes/stylesheet.ts',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: PURE,
      moduleNameMapper: ALIASES,
      transformIgnorePatterns: ['node_modules/(?!expo/|@exodus/bytes)'],
    },
    phone('ios', 'android'),
    phone('android', 'ios'),
  ],
};
