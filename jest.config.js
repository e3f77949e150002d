// onnxruntime-node reads this from the real process. A test has only a copy of process.env.
process.env.ORT_DISABLE_TELEMETRY = '1';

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
    // A global lookup through the sandbox is slow enough to dominate a hot loop.
    sandboxInjectedGlobals: ['Math'],
    ...overrides,
  };
}

module.exports = {
  // A test's first import compiles React Native when the transform cache is cold.
  testTimeout: 60_000,
  // Each screen test file loads the whole app, and a process retains part of it.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('packages', ['packages']),
    createNodeProject('tools', [
      'tools/dictionaries',
      'tools/evaluation',
      'tools/leaves',
      'tools/recognition',
    ]),
    // These two packages are published only as ES modules.
    createNodeProject('server', ['apps/server'], {
      transformIgnorePatterns: ['/node_modules/(?!(cookie|jose)/)'],
    }),
    '<rootDir>/apps/mobile',
  ],
};
