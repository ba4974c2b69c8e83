const SOURCE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@dr.pogodin',
  'lodash-es',
  'lucide-react-native',
];

/** `platform` selects the `.android.js` or `.ios.js` files of React Native and the libraries. */
const createNativeProject = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/native/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/build'],
  // The entries that Metro uses. The worklets plugin miscompiles their CommonJS builds.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  globalSetup: '<rootDir>/test/support/setUpCatalog.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native/doubles/installNativeModules.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${SOURCE_PACKAGES.join('|')})/)`],
});

export const nativeProjects = ['android', 'ios'].map(createNativeProject);
