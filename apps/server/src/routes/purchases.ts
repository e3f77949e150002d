import { purchaseRequestSchema, purchaseResponseSchema } from '@word-finder/contract';

import { hashInstallId } from '../credits/installs';
import type { Dependencies } from '../dependencies';
import { getCurrentBalance } from '../purchases/currentBalance';
import { syncPurchase } from '../purchases/purchaseSync';
import { ERROR_RESPONSES, type App } from './routeSchema';

export function registerPurchaseRoute(app: App, dependencies: Dependencies): void {
  app.post(
    '/purchases',
    {
      schema: {
        summary: 'Verify a receipt and link its purchase to an install',
        body: purchaseRequestSchema,
        response: { 200: purchaseResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ body }) => {
      const gateway = dependencies.storeGateways[body.store];
      const reference = await gateway.verifyReceipt(body.receipt, body.productId);
      const status = await syncPurchase(dependencies, reference, hashInstallId(body.installId));
      return { status, balance: await getCurrentBalance(dependencies, body) };
    },
  );
}
