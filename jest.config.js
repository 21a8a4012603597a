// These packages publish untranspiled TypeScript, Flow or ES modules.
const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'phosphor-react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,plugins,scripts}/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The ES6 build has no CommonJS entry.
      '^libphonenumber-js/min/es6$': 'libphonenumber-js/min',
      // jest would resolve the CommonJS build, whose worklets Babel cannot transform.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts', '<rootDir>/src/testing/resetState.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiledPackages.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 30_000 };
