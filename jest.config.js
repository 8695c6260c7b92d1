const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that ship ES modules or worklets, beyond those that jest-expo lists. */
const TRANSFORMED_PACKAGES = [
  '@gorhom',
  '@noble',
  '@shopify',
  'array-shuffle',
  'diff',
  'marked',
  'yaml',
];

const COMMON_SETUP_FILES = [
  '<rootDir>/test/setup/console.ts',
  '<rootDir>/test/setup/expo-crypto.ts',
];

function createProject(displayName, platform, testMatch, overrides) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName,
    testMatch,
    setupFilesAfterEnv: COMMON_SETUP_FILES,
    modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Metro follows the package's "react-native" field to this source; Jest ignores that field.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] },
    transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
    ),
    ...overrides,
  };
}

/** Tests that render the app end in .test.tsx and run under both phone presets. */
function createPhoneProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return createProject(platform, platform, ['<rootDir>/**/*.test.tsx'], {
    preset: `jest-expo/${platform}`,
    testPathIgnorePatterns: [
      '/node_modules/',
      '<rootDir>/test/reproductions/',
      `\\.${otherPlatform}\\.test\\.tsx$`,
    ],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      ...COMMON_SETUP_FILES,
      '<rootDir>/test/setup/phone.ts',
    ],
  });
}

module.exports = {
  // The first test of a worker also transforms React Native's lazily required modules.
  testTimeout: 120_000,
  // Skia's test environment never releases CanvasKit, so a worker grows with each test file.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('node', 'ios', ['<rootDir>/**/*.test.ts']),
    createProject('jsdom', 'ios', ['<rootDir>/test/reproductions/**/*.test.tsx'], {
      testEnvironment: 'jsdom',
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
