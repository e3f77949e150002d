import { parseServerConfig, parseStoreConfig, readEnvironmentVariables } from './config';
import { createProductionGateways } from './purchases/productionGateways';
import { createRecognitionPool } from './scans/recognitionPool';
import { startServer } from './server';

const variables = readEnvironmentVariables();
const config = parseServerConfig(variables);

void startServer(
  config,
  createProductionGateways(parseStoreConfig(variables)),
  createRecognitionPool(config.RECOGNITION_WORKER_COUNT),
);
