import { errorResponseSchema } from '@word-finder/contract';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** A Fastify instance that infers the types of a route from its zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const ERROR_RESPONSES = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

export const DEFAULT_BODY_LIMIT_BYTES = 100_000;
