import { parseServerConfig, readEnvironmentVariables, type ServerConfig } from '../src/config';

const DEVELOPMENT_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/word_finder',
  LOG_LEVEL: 'warn',
  RATE_LIMIT_PER_MINUTE: '100000',
  RECOGNITION_WORKER_COUNT: '2',
};

export function readDevelopmentConfig(): ServerConfig {
  return parseServerConfig({
    ...DEVELOPMENT_DEFAULTS,
    ...readEnvironmentVariables(),
    // This server grants any well-formed receipt, so no setting exposes it to the network.
    HOST: '127.0.0.1',
  });
}
