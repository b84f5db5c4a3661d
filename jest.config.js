// These packages ship ES modules or JSX, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
    'react-native',
    '@react-native',
    '@react-navigation',
    '@dr.pogodin',
    '@noble',
    '@reduxjs',
    '@shopify',
    'immer',
    'react-redux',
    'uuid',
];

module.exports = {
    preset: '@react-native/jest-preset',
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app/jestSetup.js'],
    moduleNameMapper: { '\\.ttf$': '<rootDir>/test/support/app/fontAsset.js' },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    fakeTimers: { enableGlobally: true },
    testTimeout: 120_000,
};
