import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/**
 * Creates a JSON logger whose serializers are allow-lists. The default ones would log a request's
 * query string and IP address, and the row values that a database error carries.
 */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: ({ name, code, message, stack }: NodeJS.ErrnoException) => ({
      name,
      code,
      message,
      stack,
    }),
  };
  return pino({ level, serializers }, destination);
}
