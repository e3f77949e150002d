const BABEL_OPTIONS = {
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

function createNodeProject(displayName, directories, overrides = {}) {
  return {
    displayName,
    roots: directories.map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.ts'],
    transform: { '\\.(ts|m?js)$': ['babel-jest', BABEL_OPTIONS] },
    setupFiles: ['<rootDir>/jest.setup.js'],
    ...overrides,
  };
}

module.exports = {
  // A test's first import compiles React Native when the transform cache is cold.
  testTimeout: 60_000,
  projects: [
    createNodeProject('packages', ['packages']),
    createNodeProject('tools', [
      'tools/dictionaries',
      'tools/evaluation',
      'tools/leaves',
      'tools/recognition',
    ]),
    createNodeProject('server', ['apps/server']),
    '<rootDir>/apps/mobile',
  ],
};
