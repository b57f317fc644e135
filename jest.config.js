const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.local'];

/** Packages that are published only as ES modules, which Jest must convert to CommonJS. */
const NODE_ES_MODULES = [
  '@borewit',
  '@tokenizer',
  'dom[\\w-]*',
  'entities',
  'file-type',
  'htmlparser2',
  'jose',
  'strtok3',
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

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['domain', 'services', 'adapters', 'dev']),
    createNodeProject('server', ['rules', 'functions', 'storefront']),
    createNodeProject('browser', ['browser']),
  ],
};
