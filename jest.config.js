// A zone with daylight saving, so that results do not depend on the computer's own.
process.env.TZ = 'Europe/London';

const PURE_DIRECTORIES = '{services,store,utils,theme,i18n,dev,test/project}';
const BOTH_PLATFORM_DIRECTORIES = ['device', 'test/acceptance', 'test/integration'];
const SINGLE_PLATFORM_DIRECTORIES = ['components', 'hooks', 'test/screens'];

const LAZY_MODULE_TRANSFORM = {
  '(lazyLibraries\\.js|pdfjs\\.mjs)$': '<rootDir>/test/setup/transformLazyModules.js',
};

function createPlatformProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{${directories}}/**/*.test.js`],
    // As in Metro, React Compiler compiles the app. Libraries fall through to the preset's entry.
    transform: {
      ...LAZY_MODULE_TRANSFORM,
      '^(?!.*node_modules).*\\.js$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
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
      transform: { ...LAZY_MODULE_TRANSFORM, '\\.js$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!unpdf/)'],
      // The package exports this path to `import` only.
      moduleNameMapper: { '^unpdf/pdfjs$': '<rootDir>/node_modules/unpdf/dist/pdfjs.mjs' },
      testMatch: [`<rootDir>/${PURE_DIRECTORIES}/**/*.test.js`],
    },
    createPlatformProject('ios', [...BOTH_PLATFORM_DIRECTORIES, ...SINGLE_PLATFORM_DIRECTORIES]),
    createPlatformProject('android', BOTH_PLATFORM_DIRECTORIES),
  ],
};
