import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createCertificateChain } from '../../test/certificateChain';
import { createProductionGateways } from './productionGateways';

// These gateways hold the real stores' URLs, so no test may call their methods.
let directory;
let config;

function createFile(fileName, content) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'word-finder-'));
  const serviceAccountKey = { client_email: 'server@example.com', private_key: 'key' };
  config = {
    APPLE_APP_ID: 123,
    APPLE_PRIVATE_KEY_FILE: createFile('key.p8', 'key'),
    APPLE_ROOT_CERTIFICATE_DIRECTORY: directory,
    GOOGLE_SERVICE_ACCOUNT_KEY_FILE: createFile('key.json', JSON.stringify(serviceAccountKey)),
  };
});

afterEach(() => rmSync(directory, { recursive: true }));

test('reads the root certificates from a directory that also holds other files', () => {
  createFile('root.cer', createCertificateChain('http://127.0.0.1').rootCertificate);

  expect(() => createProductionGateways(config)).not.toThrow();
});

test('names a certificate directory that holds no certificate', () => {
  expect(() => createProductionGateways(config)).toThrow('APPLE_ROOT_CERTIFICATE_DIRECTORY');
});

test('names a malformed key file without quoting its content', () => {
  createFile('key.json', '{"private_key": secret}');

  expect(() => createProductionGateways(config)).toThrow(
    /^GOOGLE_SERVICE_ACCOUNT_KEY_FILE (?!.*secret)/,
  );
});
