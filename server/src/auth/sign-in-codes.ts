import { createHmac, randomInt } from 'node:crypto';

import { DAY_MS, MINUTE_MS, SIGN_IN_CODE_LENGTH } from '@zoji/core';
import { LessThan } from 'typeorm';

import type { ServerContext } from '../context';
import { SignInCodeEntity } from '../db/entities/sign-in-code';

export const CODE_LIFETIME_MS = 10 * MINUTE_MS;

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Keyed, because an unkeyed hash of six digits can be reversed by enumeration. */
export function hashSignInCode(codeSecret: string, phone: string, code: string): string {
  return createHmac('sha256', codeSecret).update(`${phone}:${code}`).digest('hex');
}

/** Keeps codes for a day after expiry, so that a late attempt is reported as expired. */
export async function deleteExpiredCodes({ dataSource, clock }: ServerContext): Promise<void> {
  await dataSource.manager.delete(SignInCodeEntity, {
    expiresAt: LessThan(new Date(clock() - DAY_MS)),
  });
}
