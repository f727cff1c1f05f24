import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerLimits } from './configuration';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_DAY = 24 * 60 * 60;
const CONCURRENCY_RETRY_SECONDS = 2;

function rejectRequest(context: Context, limitName: string, retrySeconds: number): Response {
  return context.json({ error: `${limitName} exceeded` }, 429, {
    'Retry-After': String(retrySeconds),
  });
}

/** Counts from the right of `X-Forwarded-For`, because a client can forge the entries before. */
function getClientAddress(context: Context, trustedProxyCount: number): string {
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(context).remote.address];
  return (addresses.at(-1 - trustedProxyCount) ?? addresses.at(-1) ?? '').trim();
}

function getAccessKey(context: Context): string {
  return context.req.header('Authorization')?.split(/\s+/).at(-1) ?? '';
}

function limitConcurrency(maxConcurrentRequests: number): MiddlewareHandler {
  let activeRequestCount = 0;
  return async (context, next) => {
    if (activeRequestCount >= maxConcurrentRequests) {
      const limitName = `limit of ${maxConcurrentRequests} concurrent requests`;
      return rejectRequest(context, limitName, CONCURRENCY_RETRY_SECONDS);
    }
    activeRequestCount += 1;
    try {
      return await next();
    } finally {
      activeRequestCount -= 1;
    }
  };
}

function limitRate(options: {
  requestCount: number;
  windowSeconds: number;
  unitName: string;
  getCounterKey: (context: Context) => string;
}): MiddlewareHandler {
  const { requestCount, windowSeconds, unitName, getCounterKey } = options;
  const limiter = new RateLimiterMemory({ points: requestCount, duration: windowSeconds });
  return async (context, next) => {
    try {
      await limiter.consume(getCounterKey(context));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const limitName = `limit of ${requestCount} ${unitName}`;
      return rejectRequest(context, limitName, Math.ceil(rejection.msBeforeNext / 1000));
    }
    return next();
  };
}

/** Ordered so that a request rejected by a short-term limit consumes no daily quota. */
export function createLimitMiddlewares(limits: ServerLimits): MiddlewareHandler[] {
  const getAddress = (context: Context): string =>
    getClientAddress(context, limits.trustedProxyCount);
  return [
    limitConcurrency(limits.maxConcurrentRequests),
    limitRate({
      requestCount: limits.requestsPerMinutePerAddress,
      windowSeconds: SECONDS_PER_MINUTE,
      unitName: 'requests per minute per address',
      getCounterKey: getAddress,
    }),
    limitRate({
      requestCount: limits.requestsPerDayPerAddress,
      windowSeconds: SECONDS_PER_DAY,
      unitName: 'requests per day per address',
      getCounterKey: getAddress,
    }),
    limitRate({
      requestCount: limits.requestsPerDayPerKey,
      windowSeconds: SECONDS_PER_DAY,
      unitName: 'requests per day per access key',
      getCounterKey: getAccessKey,
    }),
  ];
}
