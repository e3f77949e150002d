import { parseServerConfig, parseStoreConfig } from './config';

const DATABASE_URL = 'postgres://localhost/word_finder';

test('listens on loopback and trusts no proxy by default', () => {
  const config = parseServerConfig({ DATABASE_URL });

  expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  expect(config.TRUSTED_PROXIES).toBeUndefined();
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['LOG_LEVEL', 'verbose'],
  ['RECOGNITION_WORKER_COUNT', '0'],
  ['RATE_LIMIT_PER_MINUTE', '1.5'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseServerConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});

test('rejects the URL of another database without repeating its password', () => {
  expect(() => parseServerConfig({ DATABASE_URL: 'mysql://user:secret@localhost/words' })).toThrow(
    /DATABASE_URL: Invalid URL$/,
  );
});

test('lists all missing store variables at once', () => {
  expect(() => parseStoreConfig({})).toThrow(
    /APPLE_BUNDLE_ID: Not set.*GOOGLE_PACKAGE_NAME: Not set/s,
  );
});

test('names a key file that does not exist', () => {
  expect(() => parseStoreConfig({ APPLE_PRIVATE_KEY_FILE: 'missing.p8' })).toThrow(
    'APPLE_PRIVATE_KEY_FILE: No such file or directory',
  );
});
