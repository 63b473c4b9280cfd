process.env.TZ = 'Europe/London';

const ESM_ONLY_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nanoid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Every test runs on the iOS preset; `*.platforms.test.js` also runs on the Android preset.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.js']),
    createProject('android', ['<rootDir>/test/**/*.platforms.test.js']),
  ],
};
