import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { auth } from '@googleapis/androidpublisher';
import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';

import type { StoreConfig } from '../config';
import { SECOND_MS } from '../time';
import { createAppStoreGateway } from './appStore/appStoreGateway';
import { createGooglePlayGateway } from './googlePlay/googlePlayGateway';
import type { StoreGateways } from './storeGateway';

/** A scan may wait for one store request, within the app's timeout. */
const STORE_TIMEOUT_MS = 5 * SECOND_MS;

const serviceAccountKeySchema = z.object({ client_email: z.email(), private_key: z.string() });

export function createProductionGateways(config: StoreConfig): StoreGateways {
  const serviceAccountKey = readServiceAccountKey(config.GOOGLE_SERVICE_ACCOUNT_KEY_FILE);

  return {
    apple: createAppStoreGateway({
      bundleId: config.APPLE_BUNDLE_ID,
      appAppleId: config.APPLE_APP_ID,
      issuerId: config.APPLE_ISSUER_ID,
      keyId: config.APPLE_KEY_ID,
      privateKey: readFileSync(config.APPLE_PRIVATE_KEY_FILE, 'utf8'),
      rootCertificates: readRootCertificates(config.APPLE_ROOT_CERTIFICATE_DIRECTORY),
      enableOnlineChecks: true,
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      timeoutMs: STORE_TIMEOUT_MS,
    }),
    google: createGooglePlayGateway({
      packageName: config.GOOGLE_PACKAGE_NAME,
      clientOptions: {
        // `GoogleAuth` would also search for credentials at the cloud metadata address.
        auth: new auth.JWT({
          email: serviceAccountKey.client_email,
          key: serviceAccountKey.private_key,
          scopes: 'https://www.googleapis.com/auth/androidpublisher',
          transporterOptions: { timeout: STORE_TIMEOUT_MS },
        }),
      },
      pushAuthentication: {
        keySet: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
        audience: config.GOOGLE_PUSH_AUDIENCE,
        serviceAccountEmail: config.GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL,
      },
      timeoutMs: STORE_TIMEOUT_MS,
    }),
  };
}

function readServiceAccountKey(filePath: string): z.infer<typeof serviceAccountKeySchema> {
  const text = readFileSync(filePath, 'utf8');
  try {
    return serviceAccountKeySchema.parse(JSON.parse(text));
  } catch {
    // A `SyntaxError` would quote part of the private key.
    throw new Error(
      `GOOGLE_SERVICE_ACCOUNT_KEY_FILE "${filePath}" is not a JSON service account key.`,
    );
  }
}

function readRootCertificates(directory: string): Buffer[] {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.cer'));
  if (fileNames.length === 0) {
    throw new Error(`APPLE_ROOT_CERTIFICATE_DIRECTORY "${directory}" contains no .cer file.`);
  }
  return fileNames.map((fileName) => readFileSync(path.join(directory, fileName)));
}
