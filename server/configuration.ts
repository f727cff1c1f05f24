import { z } from 'zod';

type Environment = Record<string, string | undefined>;

export interface ModelConfiguration {
  baseUrl: string;
  modelName: string;
  /** `null` for a model server without authentication. */
  apiKey: string | null;
}

export interface ServerLimits {
  maxConcurrentRequests: number;
  requestsPerMinutePerAddress: number;
  requestsPerDayPerAddress: number;
  requestsPerDayPerKey: number;
  /** The number of reverse proxies that append to `X-Forwarded-For`. */
  trustedProxyCount: number;
  /** The deadline for a model's reply, measured from the arrival of the request. */
  timeoutMs: number;
}

export interface ServerConfiguration {
  /** `undefined` listens on every interface. */
  host: string | undefined;
  port: number;
  accessKeys: string[];
  model: ModelConfiguration;
  limits: ServerLimits;
}

export const DEFAULT_LIMITS: ServerLimits = {
  maxConcurrentRequests: 32,
  requestsPerMinutePerAddress: 600,
  requestsPerDayPerAddress: 5_000,
  requestsPerDayPerKey: 20_000,
  trustedProxyCount: 0,
  // Below the app's 30 s, so that the app receives the 504.
  timeoutMs: 27_000,
};

const DEFAULT_PORT = 8787;

/** The token syntax of RFC 6750. A key with any other character could never authenticate. */
const BEARER_TOKEN_PATTERN = /^[\w.~+/-]+=*$/;

const requiredStringSchema = z.string('is required');
const integerSchema = z.coerce.number('must be an integer').int('must be an integer');
const countSchema = integerSchema.min(1);

const modelEnvironmentSchema = z.object({
  MODEL_BASE_URL: requiredStringSchema.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
  ),
  MODEL_NAME: requiredStringSchema,
  MODEL_API_KEY: z.string().optional(),
});

const serverEnvironmentSchema = modelEnvironmentSchema.extend({
  ACCESS_KEYS: requiredStringSchema
    .transform((text) => text.split(',').map((key) => key.trim()))
    .refine(
      (keys) => keys.every((key) => BEARER_TOKEN_PATTERN.test(key)),
      'must be comma-separated keys of letters, digits and . _ ~ + / -',
    ),
  HOST: z.string().optional(),
  PORT: integerSchema.min(0).max(65_535).default(DEFAULT_PORT),
  MAX_CONCURRENT_REQUESTS: countSchema.default(DEFAULT_LIMITS.maxConcurrentRequests),
  REQUESTS_PER_MINUTE_PER_ADDRESS: countSchema.default(DEFAULT_LIMITS.requestsPerMinutePerAddress),
  REQUESTS_PER_DAY_PER_ADDRESS: countSchema.default(DEFAULT_LIMITS.requestsPerDayPerAddress),
  REQUESTS_PER_DAY_PER_KEY: countSchema.default(DEFAULT_LIMITS.requestsPerDayPerKey),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(DEFAULT_LIMITS.trustedProxyCount),
});

/** Treats a blank variable as unset. The error names every invalid variable, but no value. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(['Invalid configuration.', ...problems].join('\n  '));
}

export function readModelConfiguration(environment: Environment): ModelConfiguration {
  const values = parseEnvironment(modelEnvironmentSchema, environment);
  return {
    baseUrl: values.MODEL_BASE_URL,
    modelName: values.MODEL_NAME,
    apiKey: values.MODEL_API_KEY ?? null,
  };
}

export function readServerConfiguration(environment: Environment): ServerConfiguration {
  const values = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    host: values.HOST,
    port: values.PORT,
    accessKeys: values.ACCESS_KEYS,
    model: readModelConfiguration(environment),
    limits: {
      maxConcurrentRequests: values.MAX_CONCURRENT_REQUESTS,
      requestsPerMinutePerAddress: values.REQUESTS_PER_MINUTE_PER_ADDRESS,
      requestsPerDayPerAddress: values.REQUESTS_PER_DAY_PER_ADDRESS,
      requestsPerDayPerKey: values.REQUESTS_PER_DAY_PER_KEY,
      trustedProxyCount: values.TRUSTED_PROXY_COUNT,
      timeoutMs: DEFAULT_LIMITS.timeoutMs,
    },
  };
}
