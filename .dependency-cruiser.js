const TESTS = '\\.test\\.tsx?$';
const MOBILE = '^apps/mobile/src';

const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents',
  '@sentry',
  'react-native-bootsplash',
  'react-native-get-random-values',
  'react-native-google-mobile-ads',
  'react-native-haptic-feedback',
  'react-native-iap',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-image',
  'react-native-vision-camera',
];

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImport(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbidImport(
      'source-imports-no-stand-in',
      { path: '^(apps|packages)/[^/]+/src/', pathNot: TESTS },
      { path: '^(apps|packages)/[^/]+/(dev|test)/' },
    ),
    forbidImport(
      'dev-imports-no-test',
      { path: '^apps/[^/]+/dev/', pathNot: TESTS },
      { path: '^apps/[^/]+/test/' },
    ),
    forbidImport(
      'engine-is-self-contained',
      { path: '^packages/engine/src/', pathNot: TESTS },
      { pathNot: '^packages/engine/src/' },
    ),
    forbidImport(
      'contract-imports-only-zod',
      { path: '^packages/contract/src/', pathNot: TESTS },
      { pathNot: '^(packages/contract/src|node_modules/zod)/' },
    ),
    forbidImport(
      'features-are-independent',
      { path: `${MOBILE}/features/([^/]+)/` },
      { path: `${MOBILE}/features/`, pathNot: `${MOBILE}/features/$1/` },
    ),
    forbidImport(
      'only-the-root-imports-features',
      { path: MOBILE, pathNot: `${MOBILE}/(app/|features/|navigation/RootNavigator)` },
      { path: `${MOBILE}/features/` },
    ),
    forbidImport(
      'ui-is-stateless',
      { path: `${MOBILE}/ui/`, pathNot: TESTS },
      { path: MOBILE, pathNot: `${MOBILE}/ui/` },
    ),
    forbidImport(
      'only-main-imports-native',
      { path: '^apps/mobile/', pathNot: `${MOBILE}/(main\\.tsx|native/)` },
      { path: `${MOBILE}/native/` },
    ),
    forbidImport(
      'only-native-imports-phone-libraries',
      { path: '^apps/mobile/(src|dev)/', pathNot: `${MOBILE}/native/` },
      {
        path: [
          '^apps/mobile/specs/',
          ...PHONE_ONLY_LIBRARIES.map((name) => `^node_modules/${name}/`),
        ],
      },
    ),
    forbidImport(
      'only-database-imports-watermelondb',
      { path: MOBILE, pathNot: `${MOBILE}/(database|native)/` },
      { path: '^node_modules/@nozbe/' },
    ),
    forbidImport(
      'server-domain-imports-no-http',
      {
        path: '^apps/server/src/(credits|purchases|scans|recognition|parser|database)/',
        pathNot: TESTS,
      },
      { path: '^(apps/server/src/routes/|node_modules/@?fastify)' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/mobile/(android|ios|dev/build)|e2e/test-results)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
