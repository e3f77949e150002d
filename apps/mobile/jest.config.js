/** These packages publish Flow, JSX or ES modules, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  displayName: 'mobile',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  resolver: '<rootDir>/test/resolver.js',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/../../jest.setup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
};
