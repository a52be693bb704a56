// A zone with daylight saving, so that results do not depend on the computer's own.
process.env.TZ = 'Europe/London';

const NODE_DIRECTORIES = [
  'components/!(ui)',
  'dev',
  'i18n',
  'services',
  'store',
  'test/project',
  'theme',
  'utils',
];
const BOTH_PLATFORM_DIRECTORIES = [
  'components/ui',
  'device',
  'test/acceptance',
  'test/integration',
];
const SINGLE_PLATFORM_DIRECTORIES = ['test/screens'];

const ESBUILD_TRANSFORMER = '<rootDir>/test/setup/transformWithEsbuild.js';

// These contain Flow syntax or worklets. esbuild transforms the other libraries, much faster.
const BABEL_LIBRARIES = [
  '@react-native',
  '@react-native-community',
  'react-native',
  'react-native-reanimated/lib/module/hook',
  'react-native-reorderable-list',
  'react-native-swipe-gestures',
];

// Reading a global in Jest's sandbox is slow, unless Jest passes it to each module as a parameter.
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'WeakMap',
];

function createProject(displayName, directories) {
  return {
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    // The recorded calls of React Native's mocks would retain every rendered tree.
    clearMocks: true,
  };
}

function createPlatformProject(platform, directories) {
  return {
    ...createProject(platform, directories),
    preset: `jest-expo/${platform}`,
    // The first matching entry applies. BABEL_LIBRARIES fall through to the preset's entry.
    transform: {
      [`node_modules/(?!(${BABEL_LIBRARIES.join('|')})/).*\\.[jt]sx?$`]: [
        ESBUILD_TRANSFORMER,
        { platform },
      ],
      // These call `import()`, which Babel would leave to Metro.
      'services/(import|export)/.*\\.js$': ESBUILD_TRANSFORMER,
      // As in Metro, React Compiler compiles the app.
      '^(?!.*node_modules).*\\.js$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    setupFiles: [
      '<rootDir>/test/setup/freezeReactClock.js',
      '<rootDir>/test/setup/mockNativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsoleErrors.js'],
    moduleNameMapper: { 'lucide\\.ttf$': '<rootDir>/test/setup/mockFontAsset.js' },
  };
}

module.exports = {
  // The first screen test of a file also transforms and loads the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...createProject('node', NODE_DIRECTORIES),
      transform: { '\\.m?js$': ESBUILD_TRANSFORMER },
      transformIgnorePatterns: ['/node_modules/(?!unpdf/)'],
      // The package exports this path to `import` only.
      moduleNameMapper: { '^unpdf/pdfjs$': '<rootDir>/node_modules/unpdf/dist/pdfjs.mjs' },
    },
    createPlatformProject('ios', [...BOTH_PLATFORM_DIRECTORIES, ...SINGLE_PLATFORM_DIRECTORIES]),
    createPlatformProject('android', BOTH_PLATFORM_DIRECTORIES),
  ],
};
