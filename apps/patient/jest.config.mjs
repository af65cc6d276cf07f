import { availableParallelism } from 'node:os';
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

// Otherwise the global fetch is Expo's native one, whose Jest mock sends nothing.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ESM_PACKAGES = [
  '@open-draft',
  '@shopify/flash-list',
  'lucide-react-native',
  'nanoid',
  'rettime',
  'until-async',
];

function createProject(platform, preset) {
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  // The first test of a run also waits for Babel to transform React Native.
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
};
