import { balanceRequestSchema, balanceSchema } from '@word-finder/contract';

import type { Dependencies } from '../dependencies';
import { getCurrentBalance } from '../purchases/currentBalance';
import { ERROR_RESPONSES, type App } from './routeSchema';

export function registerBalanceRoute(app: App, dependencies: Dependencies): void {
  app.post(
    '/balance',
    {
      schema: {
        summary: 'Get the credits and the subscription of an install',
        body: balanceRequestSchema,
        response: { 200: balanceSchema, ...ERROR_RESPONSES },
      },
    },
    ({ body }) => getCurrentBalance(dependencies, body),
  );
}
