import { parseRequestSchema, parseResponseSchema } from '@word-finder/contract';

import { ApiError } from '../apiError';
import { hasActiveSubscription } from '../credits/balance';
import { hashInstallId } from '../credits/installs';
import type { Dependencies } from '../dependencies';
import { parseRequest } from '../parser/parseRequest';
import { refreshExpiredSubscriptions } from '../purchases/purchaseRefresh';
import { ERROR_RESPONSES, type App } from './routeSchema';

export function registerParseRoute(app: App, dependencies: Dependencies): void {
  app.post(
    '/parse',
    {
      schema: {
        summary: 'Convert a request in natural language into word filters',
        body: parseRequestSchema,
        response: { 200: parseResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ body }) => {
      const installHash = hashInstallId(body.installId);
      await refreshExpiredSubscriptions(dependencies, installHash);
      if (!(await hasActiveSubscription(dependencies.database, installHash))) {
        throw new ApiError('subscription_required', 'The install has no active subscription.');
      }

      const search = parseRequest(body.text, body.language);
      if (!search) {
        throw new ApiError('not_a_word_search', 'text does not describe a word search.');
      }
      return search;
    },
  );
}
