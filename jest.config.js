const { availableParallelism } = require('node:os');

const cacheDirectory = '<rootDir>/.cache/jest';

// These packages ship only untranspiled modules.
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@legendapp',
  '@shopify',
  '@op-engineering',
  'standard-navigation',
  'lucide-react-native',
  'ensure-string',
  '@exodus',
];

const transformIgnorePatterns = [`/node_modules/(?!(${untranspiled.join('|')}))`];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  cacheDirectory,
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx', '**/src/device/**/*.test.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns,
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setup-screens.ts'],
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      cacheDirectory,
      roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/device/'],
      transformIgnorePatterns,
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
