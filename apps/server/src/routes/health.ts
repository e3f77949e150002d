import { sql } from 'kysely';
import { z } from 'zod';

import { ApiError } from '../apiError';
import type { Dependencies } from '../dependencies';
import { ERROR_RESPONSES, type App } from './routeSchema';

const PROBE_OPTIONS = { config: { rateLimit: false }, logLevel: 'warn' } as const;
const OK_BODY = { status: 'ok' } as const;

const response = { 200: z.object({ status: z.literal('ok') }), ...ERROR_RESPONSES };

export function registerHealthRoutes(app: App, { database }: Dependencies): void {
  app.get(
    '/health',
    { ...PROBE_OPTIONS, schema: { summary: 'Check that the process responds', response } },
    async () => OK_BODY,
  );

  app.get(
    '/ready',
    { ...PROBE_OPTIONS, schema: { summary: 'Check that the database responds', response } },
    async () => {
      try {
        await sql`SELECT 1`.execute(database);
      } catch {
        throw new ApiError('service_unavailable', 'The database is unavailable.');
      }
      return OK_BODY;
    },
  );
}
