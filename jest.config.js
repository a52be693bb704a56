// A zone with daylight saving, so that results do not depend on the computer's own.
process.env.TZ = 'Europe/London';

const PURE_DIRECTORIES = '{services,store,utils,theme,i18n,dev,test/project}';
const NATIVE_DIRECTORIES = '{components,hooks,device,test/screens}';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${NATIVE_DIRECTORIES}/**/*.test.js`],
    setupFiles: ['<rootDir>/test/setup/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleErrors.js'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // The first screen test of a file also transforms and loads the whole app.
  testTimeout: 180_000,
  // Each screen test file leaves a copy of the app in its worker's heap.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [`<rootDir>/${PURE_DIRECTORIES}/**/*.test.js`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
