import type { Logger } from 'pino';

import type { Database } from './database/database';
import type { StoreGateways } from './purchases/storeGateway';
import type { Recognizer } from './scans/recognitionPool';

export interface Dependencies {
  database: Database;
  logger: Logger;
  recognizer: Recognizer;
  storeGateways: StoreGateways;
}
