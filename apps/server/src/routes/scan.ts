import {
  cancelScanRequestSchema,
  cancelScanResponseSchema,
  MAX_IMAGE_BASE64_LENGTH,
  scanRequestSchema,
  scanResponseSchema,
  type CancelScanResponse,
} from '@word-finder/contract';

import { hashInstallId } from '../credits/installs';
import { cancelScan } from '../credits/scanLedger';
import type { Dependencies } from '../dependencies';
import { getCurrentBalance } from '../purchases/currentBalance';
import { performScan } from '../scans/performScan';
import { DEFAULT_BODY_LIMIT_BYTES, ERROR_RESPONSES, type App } from './routeSchema';

export function registerScanRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/scan',
    {
      schema: {
        summary: 'Read the board in an image, for one credit',
        body: scanRequestSchema,
        response: { 200: scanResponseSchema, ...ERROR_RESPONSES },
      },
      bodyLimit: MAX_IMAGE_BASE64_LENGTH + DEFAULT_BODY_LIMIT_BYTES,
      // Rejects excess load before the body is parsed or the database is queried.
      onRequest: async () => dependencies.recognizer.assertCapacity(),
    },
    ({ body }) => performScan(dependencies, body),
  );

  app.post(
    '/scan/cancel',
    {
      schema: {
        summary: 'Cancel a scan and refund its credit',
        body: cancelScanRequestSchema,
        response: { 200: cancelScanResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ body }): Promise<CancelScanResponse> => {
      const key = { installHash: hashInstallId(body.installId), requestId: body.requestId };
      const result = await cancelScan(dependencies.database, key);
      const balance = await getCurrentBalance(dependencies, body);
      return result
        ? { outcome: 'delivered', ...result, balance }
        : { outcome: 'cancelled', balance };
    },
  );
}
