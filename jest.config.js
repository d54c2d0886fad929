const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  'lineclip',
];

function createProject(displayName, platform, testMatch, setupFiles) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: [testMatch],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/.cache'],
    setupFiles,
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/seedPropertyTests.ts'],
  };
}

const NATIVE_SETUP = [
  'react-native-gesture-handler/jestSetup',
  '<rootDir>/__tests__/support/mockNativeModules.ts',
];

// *.test.ts files are platform-independent and run once; *.test.tsx files run on both platforms.
module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('logic', 'ios', '<rootDir>/__tests__/**/*.test.ts', []),
    createProject('ios', 'ios', '<rootDir>/__tests__/**/*.test.tsx', NATIVE_SETUP),
    createProject('android', 'android', '<rootDir>/__tests__/**/*.test.tsx', NATIVE_SETUP),
  ],
};
