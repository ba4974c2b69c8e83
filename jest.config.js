import { nativeProjects } from './test/native/jestProject.js';

const createNodeProject = (name, options = {}) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  modulePathIgnorePatterns: ['<rootDir>/build'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['transform-import-meta', '@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!(lodash-es|p-retry|is-network-error)/)'],
  ...options,
});

export default {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('integration', { globalSetup: '<rootDir>/test/support/setUpCatalog.js' }),
    createNodeProject('browser', { globalSetup: '<rootDir>/test/support/setUpPreview.js' }),
    ...nativeProjects,
  ],
};
