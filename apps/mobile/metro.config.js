const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const workspaceRoot = path.resolve(__dirname, '../..');
const engineDirectory = path.join(workspaceRoot, 'packages/engine/src');

// Inlining would turn each use of an import in the engine's hot loops into a `require` call.
const inlineRequiresBlockList = Object.fromEntries(
  fs
    .readdirSync(engineDirectory, { recursive: true })
    .map((relativePath) => [path.join(engineDirectory, relativePath), true]),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(workspaceRoot, 'node_modules'), path.join(workspaceRoot, 'packages')],
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        experimentalImportSupport: false,
        inlineRequires: { blockList: inlineRequiresBlockList },
      },
    }),
  },
});
