process.env.TZ = 'Europe/London';

const ESM_ONLY_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nanoid',
  'country-to-currency',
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

// Tests run on the iOS preset, `*.android.test.js` on Android's and `*.platforms.test.js` on both.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.js', '!**/*.android.test.js']),
    createProject('android', ['<rootDir>/test/**/*.{platforms,android}.test.js']),
  ],
};
