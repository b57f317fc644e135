const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.local'];

/** Packages that are published only as ES modules, which Jest must convert to CommonJS. */
const NODE_ES_MODULES = [
  '@borewit',
  '@tokenizer',
  'copy-anything',
  'dom[\\w-]*',
  'entities',
  'file-type',
  'htmlparser2',
  'ionicons',
  'is-what',
  'jose',
  'strtok3',
  'superjson',
  'token-types',
  'uint8array-extras',
];

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    setupFiles: ['<rootDir>/tests/support/setEmulatorEnvironment.ts'],
    testMatch: directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.ts`),
    transform: {
      '\\.(m?js|tsx?)$': [
        '@swc/jest',
        {
          jsc: {
            target: 'es2022',
            transform: { react: { runtime: 'automatic', importSource: 'hono/jsx' } },
          },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${NODE_ES_MODULES.join('|')})/)`],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

/** Packages that the app imports and that are published as untranspiled source or ES modules. */
const APP_ES_MODULES = [
  '@?expo[\\w-]*',
  '@?firebase',
  '@?react-native[\\w-]*',
  '@shopify',
  'copy-anything',
  'is-what',
  'nativewind',
  're2js',
  'react-error-boundary',
  'sonner-native',
  'standard-navigation',
  'superjson',
  'uqr',
];

/** Renders the real screens under the jest-expo preset of `platform`, against the emulators. */
function createAppProject(platform, directories) {
  const preset = require(`jest-expo/${platform}/jest-preset`);

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/app/AppEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/app/setUpAppTests.ts'],
    testMatch: directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.tsx`),
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${APP_ES_MODULES.join('|')})/)`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro uses the source. In the CommonJS build, Babel misses the worklets of the swipeable.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    },
    modulePathIgnorePatterns,
  };
}

module.exports = {
  // With a cold cache, the first screen test of each platform also transforms the whole app.
  testTimeout: 240_000,
  // Much of a test is waiting for an emulator, so three workers pay off even on two cores.
  maxWorkers: 3,
  projects: [
    createNodeProject('unit', ['domain', 'design', 'services', 'adapters', 'dev']),
    createNodeProject('server', ['rules', 'functions', 'storefront', 'acceptance']),
    createNodeProject('browser', ['browser']),
    createAppProject('ios', ['acceptance', 'screens']),
    createAppProject('android', ['acceptance']),
  ],
};
