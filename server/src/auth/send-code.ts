import type { ServerContext } from '../context';
import { SignInCodeEntity } from '../db/entities/sign-in-code';
import { callAdapter } from '../http/call-adapter';
import { consumeLimit } from '../http/limits';
import { CODE_LIFETIME_MS, generateSignInCode, hashSignInCode } from './sign-in-codes';

async function issueCode(
  { dataSource, smsSender, codeSecret, clock }: ServerContext,
  phone: string,
): Promise<void> {
  const code = generateSignInCode();
  await dataSource.manager.upsert(
    SignInCodeEntity,
    {
      phone,
      codeHash: hashSignInCode(codeSecret, phone, code),
      expiresAt: new Date(clock() + CODE_LIFETIME_MS),
    },
    ['phone'],
  );
  await callAdapter('smsSender.sendCode', () => smsSender.sendCode({ phone, code }));
}

/** Sends a new code to `phone`, replacing its previous one. Never reads the user table. */
export async function sendCode(
  context: ServerContext,
  phone: string,
  ipAddress: string,
): Promise<void> {
  const { limiters } = context;
  // The resend interval is checked first, so that a double tap uses none of the hourly quota.
  await consumeLimit(limiters.codeResend, phone);
  try {
    await consumeLimit(limiters.codesPerAddress, ipAddress);
    await consumeLimit(limiters.codesPerPhone, phone);
    await issueCode(context, phone);
  } catch (error) {
    // A `codeResend` refusal tells the client that a code was sent, so only a send may cause one.
    // The hourly quota stays used, because a send that timed out may still have been delivered.
    await limiters.codeResend.delete(phone);
    throw error;
  }
}
