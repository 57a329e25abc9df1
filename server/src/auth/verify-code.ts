import type { Parsed, RouteReply, User } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import type { ServerContext } from '../context';
import { SignInCodeEntity } from '../db/entities/sign-in-code';
import { UserEntity } from '../db/entities/user';
import { ApiError } from '../http/api-error';
import { consumeLimit } from '../http/limits';
import { createSession } from './sessions';
import { hashSignInCode } from './sign-in-codes';
import { assertPastDateOfBirth, findOrCreateUser, toUser } from './users';

type VerifyRequest = Parsed<'POST /auth/verify', 'body'>;

function createWrongCodeError(reason: 'incorrect' | 'expired'): ApiError {
  return new ApiError('wrong_code', `The sign-in code is ${reason}.`, {
    reason,
    fields: { code: 'invalid_code' },
  });
}

/** Stores the profile at the first sign-in. A later sign-in never overwrites it. */
async function registerUser(
  manager: EntityManager,
  request: VerifyRequest,
  now: number,
): Promise<User> {
  const account = await findOrCreateUser(manager, request.phone, now);
  const existingUser = toUser(account);
  if (existingUser) return existingUser;

  const profile = { name: request.name ?? null, dateOfBirth: request.dateOfBirth ?? null };
  const newUser = toUser({ ...account, ...profile });
  if (!newUser)
    throw new ApiError('profile_required', 'A first sign-in requires name and dateOfBirth.');
  assertPastDateOfBirth(newUser.dateOfBirth, now);
  await manager.update(UserEntity, account.id, profile);
  return newUser;
}

export async function verifyCode(
  context: ServerContext,
  request: VerifyRequest,
): Promise<RouteReply<'POST /auth/verify'>> {
  const { dataSource, limiters, codeSecret, clock } = context;
  const { phone } = request;
  const codeHash = hashSignInCode(codeSecret, phone, request.code);
  const now = clock();

  // The attempt is counted before the comparison, so that parallel guesses cannot exceed the
  // limit, and given back if it was correct.
  await consumeLimit(limiters.codeAttempts, phone);
  const storedCode = await dataSource.manager.findOneBy(SignInCodeEntity, { phone, codeHash });
  if (!storedCode) throw createWrongCodeError('incorrect');
  if (storedCode.expiresAt.getTime() <= now) throw createWrongCodeError('expired');
  await limiters.codeAttempts.reward(phone);

  // A missing profile rolls the deletion back, so the code stays valid for the next request.
  const session = await dataSource.transaction(async (manager) => {
    const { affected } = await manager.delete(SignInCodeEntity, { phone, codeHash });
    if (affected === 0) throw createWrongCodeError('expired');
    const user = await registerUser(manager, request, now);
    return { token: await createSession(manager, user.id, now), user };
  });
  // The code has been used, so the next request starts a new sign-in and is not a resend.
  await limiters.codeResend.delete(phone);
  return session;
}
