import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { enqueueStoreEvent } from '../purchases/storeEvents';
import type { StoreEvent } from '../purchases/storeGateway';
import { ERROR_RESPONSES, type App } from './routeSchema';

const acknowledgementSchema = z.object({ status: z.enum(['queued', 'ignored']) });
const response = { 200: acknowledgementSchema, ...ERROR_RESPONSES };

export function registerNotificationRoutes(
  app: App,
  { database, storeGateways }: Dependencies,
): void {
  async function acceptEvent(
    event: StoreEvent | null,
  ): Promise<z.infer<typeof acknowledgementSchema>> {
    if (!event) {
      return { status: 'ignored' };
    }
    await enqueueStoreEvent(database, event);
    return { status: 'queued' };
  }

  app.post(
    '/notifications/apple',
    {
      schema: {
        summary: 'Receive an App Store Server Notification (version 2)',
        body: z.object({ signedPayload: z.string() }),
        response,
      },
      config: { rateLimit: false },
    },
    async ({ body }) =>
      acceptEvent(await storeGateways.apple.verifyNotification(body.signedPayload)),
  );

  app.post(
    '/notifications/google',
    {
      schema: {
        summary: 'Receive a Google Play real-time developer notification from Pub/Sub',
        body: z.object({ message: z.object({ data: z.string() }) }),
        response,
      },
      config: { rateLimit: false },
    },
    async ({ body, headers }) =>
      acceptEvent(
        await storeGateways.google.verifyNotification(body.message.data, headers.authorization),
      ),
  );
}
