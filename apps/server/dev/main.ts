import { createRecognitionPool } from '../src/scans/recognitionPool';
import { startServer } from '../src/server';
import { readDevelopmentConfig } from './config';
import { createDatabaseIfMissing, describeConnectionError } from './databaseAdministration';
import { createFakeStoreGateways } from './storeGateway.fake';

async function main(): Promise<void> {
  const config = readDevelopmentConfig();
  try {
    await createDatabaseIfMissing(config.DATABASE_URL);
  } catch (error) {
    // The exit code stays 0, so that the preview's offline tools keep running.
    const cause = describeConnectionError(config.DATABASE_URL, error);
    console.warn(`${cause} Scans, purchases and Ask are off until it runs or DATABASE_URL is set.`);
    return;
  }

  const recognizer = createRecognitionPool(config.RECOGNITION_WORKER_COUNT);
  const url = await startServer(config, createFakeStoreGateways(), recognizer);
  console.log(`API server listening at ${url}`);
}

void main();
