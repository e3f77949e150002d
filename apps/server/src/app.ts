import swagger from '@fastify/swagger';
import { fastify, type FastifyServerOptions } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { version } from '../package.json';
import { ApiError } from './apiError';
import type { Dependencies } from './dependencies';
import { registerBalanceRoute } from './routes/balance';
import { handleError } from './routes/errorHandler';
import { registerHealthRoutes } from './routes/health';
import { registerNotificationRoutes } from './routes/notifications';
import { registerParseRoute } from './routes/parse';
import { registerPurchaseRoute } from './routes/purchases';
import { registerRateLimit } from './routes/rateLimit';
import { DEFAULT_BODY_LIMIT_BYTES, type App } from './routes/routeSchema';
import { registerScanRoutes } from './routes/scan';
import { SECOND_MS } from './time';

interface AppOptions {
  rateLimitPerMinute: number;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
}

export async function createApp(dependencies: Dependencies, options: AppOptions): Promise<App> {
  const serverOptions: FastifyServerOptions = {
    loggerInstance: dependencies.logger,
    trustProxy: options.trustedProxies ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: 20 * SECOND_MS,
    handlerTimeout: 45 * SECOND_MS,
  };
  const app = fastify(serverOptions).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path. See /openapi.json.');
  });

  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Word Finder', version } },
    transform: jsonSchemaTransform,
  });
  await registerRateLimit(app, dependencies.database, options.rateLimitPerMinute);

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  registerHealthRoutes(app, dependencies);
  registerBalanceRoute(app, dependencies);
  registerScanRoutes(app, dependencies);
  registerPurchaseRoute(app, dependencies);
  registerNotificationRoutes(app, dependencies);
  registerParseRoute(app, dependencies);

  return app;
}
