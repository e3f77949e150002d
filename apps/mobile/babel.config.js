module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro implements `import()`, but Jest's CommonJS runtime does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
