const preset = require('@react-native/jest-preset');

/** Packages that ship only ES modules or untranspiled source. */
const transpiled = [
  'saxen',
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify',
  '@dr.pogodin',
  '@notifee',
  '@sayem314',
  '@exodus',
  '@noble',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'd3-[^/]*',
  'internmap',
  'p-queue',
  'p-timeout',
];

const common = {
  transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${transpiled.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};
const loopbackOnly = '<rootDir>/test/loopbackOnly.ts';

/** Screens and the phone side of `platform/` run once for each system. */
const phone = system => ({
  ...common,
  displayName: system,
  preset: '@react-native/jest-preset',
  haste: {...preset.haste, defaultPlatform: system},
  testMatch: [
    '<rootDir>/src/**/*.test.tsx',
    '<rootDir>/src/**/*.phone.test.ts',
  ],
  setupFiles: [loopbackOnly, '<rootDir>/test/native/install.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/screenSetup.ts'],
});

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,cli,standin,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.ts$'],
      setupFiles: [loopbackOnly],
    },
    phone('ios'),
    phone('android'),
  ],
};
