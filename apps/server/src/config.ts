import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import dotenv from 'dotenv';
import { z } from 'zod';

const ENVIRONMENT_FILE_PATH = path.join(__dirname, '../../../.env');

const textSchema = z.string().min(1);
const positiveIntegerSchema = z.coerce.number().int().positive();
const pathSchema = z.string().refine(existsSync, 'No such file or directory');

const serverConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: textSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: textSchema.optional(),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(120),
  // One core is left to the event loop.
  RECOGNITION_WORKER_COUNT: positiveIntegerSchema.default(Math.max(1, availableParallelism() - 1)),
});

const storeConfigSchema = z.object({
  APPLE_BUNDLE_ID: textSchema,
  APPLE_APP_ID: positiveIntegerSchema,
  APPLE_ISSUER_ID: textSchema,
  APPLE_KEY_ID: textSchema,
  APPLE_PRIVATE_KEY_FILE: pathSchema,
  APPLE_ROOT_CERTIFICATE_DIRECTORY: pathSchema,
  GOOGLE_PACKAGE_NAME: textSchema,
  GOOGLE_SERVICE_ACCOUNT_KEY_FILE: pathSchema,
  GOOGLE_PUSH_AUDIENCE: textSchema,
  GOOGLE_PUSH_SERVICE_ACCOUNT_EMAIL: z.email(),
});

type EnvironmentVariables = Record<string, string | undefined>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type StoreConfig = z.infer<typeof storeConfigSchema>;

/** Returns the non-empty variables of the process, then those of the repository's `.env` file. */
export function readEnvironmentVariables(): EnvironmentVariables {
  dotenv.config({ path: ENVIRONMENT_FILE_PATH, quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseServerConfig(variables: EnvironmentVariables): ServerConfig {
  return parseVariables(serverConfigSchema, variables);
}

export function parseStoreConfig(variables: EnvironmentVariables): StoreConfig {
  return parseVariables(storeConfigSchema, variables);
}

function parseVariables<Config>(
  schema: z.ZodType<Config>,
  variables: EnvironmentVariables,
): Config {
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `  ${name}: ${variables[name] === undefined ? 'Not set' : issue.message}`;
  });
  throw new Error(['Invalid environment variables:', ...problems].join('\n'));
}
