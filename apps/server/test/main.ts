import { readDevelopmentConfig } from '../dev/config';
import { createFakeStoreGateways } from '../dev/storeGateway.fake';
import { createRecognitionPool } from '../src/scans/recognitionPool';
import { startServer } from '../src/server';
import { FAKE_WORKER_PATH } from './recognitionWorker.fake.cjs';

void startServer(
  readDevelopmentConfig(),
  createFakeStoreGateways(),
  createRecognitionPool(1, FAKE_WORKER_PATH),
);
