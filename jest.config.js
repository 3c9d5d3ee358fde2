const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Keeps Node's fetch, which httpsCallable needs.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const SOURCE_PATTERN = '\\.[jt]sx?$';
const sharedConfig = {
  // A retried test must not find the spies of its failed attempt.
  restoreMocks: true,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/tmp/', '<rootDir>/dev/preview/dist/'],
};

const nodeProject = {
  ...sharedConfig,
  displayName: 'node',
  testMatch: ['<rootDir>/__tests__/{domain,rules,functions,sync,project}/**/*.test.ts'],
  transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }] },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupNode.ts'],
};

function buildAppProject(displayName, { watchPlugins, ...preset }, directories) {
  const [, { caller }] = preset.transform[SOURCE_PATTERN];
  // The React Compiler runs in tests as it does in the app, so that tests see the same memoisation.
  const transformer = [
    '<rootDir>/__tests__/support/appTransformer.js',
    { caller: { ...caller, supportsReactCompiler: true } },
  ];
  return {
    ...preset,
    ...sharedConfig,
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.{ts,tsx}`),
    resolver: '<rootDir>/__tests__/support/resolver.js',
    moduleNameMapper: { ...preset.moduleNameMapper, ...sharedConfig.moduleNameMapper },
    transform: {
      'node_modules/.*\\.(mjs|[jt]sx?)$': preset.transform[SOURCE_PATTERN],
      ...preset.transform,
      [SOURCE_PATTERN]: transformer,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', '(.pnpm|@gorhom|d3-|internmap|lucide-react-native|'),
    ),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [...nodeProject.setupFilesAfterEnv, '<rootDir>/__tests__/support/setupApp.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  // The Firebase SDKs keep idle connections open for a minute after the last test.
  forceExit: true,
  testSequencer: '<rootDir>/__tests__/support/sequencer.js',
  projects: [
    nodeProject,
    buildAppProject('ios', iosPreset, ['lib', 'screens', 'acceptance']),
    buildAppProject('android', androidPreset, ['acceptance']),
  ],
};
