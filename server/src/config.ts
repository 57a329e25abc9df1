import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

/** A missing or invalid setting. It is printed without a stack trace. */
export class ConfigurationError extends Error {}

function splitList(text: string): string[] {
  return text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);
}

const originSchema = z
  .url({
    protocol: /^https?$/,
    error: 'must be a comma-separated list of origins, such as https://example.org',
  })
  .transform((url) => new URL(url).origin);

const originListSchema = z.string().transform(splitList).pipe(z.array(originSchema)).default([]);

const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to postgres://USER:PASSWORD@HOST:PORT/DATABASE',
  }),
  ZOJI_ADAPTERS: z.string(
    'must be set to the path of the module that exports smsSender and paymentProvider',
  ),
  ZOJI_CODE_SECRET: z
    .string(`must be set to a random string of at least ${MIN_SECRET_LENGTH} characters`)
    .min(MIN_SECRET_LENGTH),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(4000),
  ZOJI_TRUSTED_PROXIES: z.coerce
    .number('must be the number of reverse proxies in front of the server')
    .int()
    .min(0)
    .default(0),
  ZOJI_CORS_ORIGINS: originListSchema,
  ZOJI_PAYMENT_ORIGINS: originListSchema,
  ZOJI_REQUESTS_PER_MINUTE: z.coerce
    .number('must be a positive integer')
    .int()
    .positive()
    .default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});
export type Config = z.infer<typeof configSchema>;

/** Treats an empty variable as unset, and reports every invalid setting by name, never by value. */
function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new ConfigurationError(
    result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`).join('\n'),
  );
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** Awaits `operation` and reports its failure as a problem with the setting `settingName`. */
export async function attributeErrorToSetting<Result>(
  settingName: string,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(`${settingName} cannot be used: ${message || code}`);
  }
}
