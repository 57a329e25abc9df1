import { SIGN_IN_RESEND_SECONDS } from '@zoji/core';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type { DataSource } from 'typeorm';

import { createRateLimitError } from './api-error';

/** An export keeps one of the instance's pooled connections for as long as its download takes. */
export const MAX_CONCURRENT_EXPORTS = 3;

/** At most `points` events in `duration` seconds of system time. */
interface RateLimit {
  points: number;
  duration: number;
}

export interface Limits {
  codeAttempts: RateLimit;
  codeResend: RateLimit;
  codesPerPhone: RateLimit;
  codesPerAddress: RateLimit;
  /** A limit on all API requests, which the production entry sets. Null disables it. */
  requestsPerAddress: RateLimit | null;
  maxHoldsPerDay: number;
  /** Support messages from one renter. Null disables the limit. */
  maxMessagesPerHour: number | null;
}

// Per-address limits are high because mobile carriers put many users behind one address.
export const DEFAULT_LIMITS: Limits = {
  codeAttempts: { points: 5, duration: 15 * 60 },
  codeResend: { points: 1, duration: SIGN_IN_RESEND_SECONDS },
  codesPerPhone: { points: 5, duration: 60 * 60 },
  codesPerAddress: { points: 100, duration: 60 * 60 },
  requestsPerAddress: null,
  maxHoldsPerDay: 20,
  maxMessagesPerHour: 60,
};

type SharedLimitName = 'codeAttempts' | 'codeResend' | 'codesPerPhone' | 'codesPerAddress';

export interface Limiters extends Record<SharedLimitName, RateLimiterAbstract> {
  requestsPerAddress: RateLimiterAbstract | null;
  concurrentExports: RateLimiterAbstract;
}

export function createLimiters(dataSource: DataSource, limits: Limits): Limiters {
  function createSharedLimiter(name: SharedLimitName): RateLimiterAbstract {
    return new RateLimiterPostgres({
      ...limits[name],
      keyPrefix: name,
      storeClient: dataSource,
      storeType: 'typeorm',
      tableName: 'rate_limit',
      tableCreated: true,
    });
  }

  return {
    codeAttempts: createSharedLimiter('codeAttempts'),
    codeResend: createSharedLimiter('codeResend'),
    codesPerPhone: createSharedLimiter('codesPerPhone'),
    codesPerAddress: createSharedLimiter('codesPerAddress'),
    // Counted per instance, so that refusing a flood costs no database write.
    requestsPerAddress:
      limits.requestsPerAddress &&
      new RateLimiterMemory({ ...limits.requestsPerAddress, keyPrefix: 'requestsPerAddress' }),
    // With a duration of 0, points never expire: `withConcurrencyLimit` releases them.
    concurrentExports: new RateLimiterMemory({
      points: MAX_CONCURRENT_EXPORTS,
      duration: 0,
      keyPrefix: 'concurrentExports',
    }),
  };
}

/** Counts one event for `key`, or throws `rate_limited`. */
export async function consumeLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes)
      throw createRateLimitError(limiter.keyPrefix, rejection.msBeforeNext);
    throw rejection;
  }
}

/** Holds one of the limiter's points while `work` runs, or throws `rate_limited`. */
export async function withConcurrencyLimit(
  limiter: RateLimiterAbstract,
  work: () => Promise<void>,
): Promise<void> {
  const key = 'instance';
  try {
    await consumeLimit(limiter, key);
    await work();
  } finally {
    // A refused call has been counted too.
    await limiter.reward(key);
  }
}
