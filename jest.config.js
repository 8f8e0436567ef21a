const shippedAsModules = [
  '@exodus',
  '@reduxjs',
  '@dr.pogodin',
  '@react-native',
  '@react-navigation',
  '@expo',
  'entities',
  'expo',
  'immer',
  'jschardet',
  'make-plural',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsModules.join('|')})`],
};

/** Jest has no module loader of its own for `import()`, so Babel turns it into `require`. */
function transformFor(caller) {
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  return { '\\.[mc]?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], plugins, caller }] };
}

function onNode(displayName, folders, extra = {}) {
  return {
    ...shared,
    displayName,
    testEnvironment: 'node',
    transform: transformFor({ name: 'metro', bundler: 'metro', platform: 'ios', isServer: true }),
    testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.ts`),
    ...extra,
  };
}

function onPhone(platform, ignored = []) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: transformFor({ name: 'metro', bundler: 'metro', platform }),
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/setup/phone.ts'],
    testMatch: ['app', 'device', 'store'].map((folder) => `<rootDir>/tests/${folder}/**/*.test.ts?(x)`),
    testPathIgnorePatterns: ignored.map((name) => `/tests/store/${name}.test.ts`),
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    onNode('core', ['cli', 'constants', 'data', 'lib', 'plugins', 'scripts']),
    onPhone('android'),
    // These try the library's rules, which are the same code on both platforms.
    onPhone('ios', ['any-sequence', 'calendar', 'jobs', 'storage-faults']),
    onNode('browser', ['acceptance']),
  ],
};
