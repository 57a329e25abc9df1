import { randomInt, randomUUID } from 'node:crypto';

import type { User } from '@zoji/core/contract';

import { withClient } from '../../dev/server/prepare-database';

export type AccountFields = Pick<User, 'role' | 'name'> &
  Partial<Pick<User, 'phone' | 'dateOfBirth'>>;

/** An Indian mobile number in E.164 form that no other test uses. */
export function createPhoneNumber() {
  return `+9198${randomInt(10_000_000, 100_000_000)}`;
}

/**
 * Inserts a user and a session, and returns its token. This avoids the limits on sign-in codes,
 * and the session's last use is far in the future so that moving the clock never expires it.
 */
export async function insertAccount(
  databaseUrl: string,
  { role, name, phone = createPhoneNumber(), dateOfBirth = '1995-04-20' }: AccountFields,
) {
  const token = randomUUID();
  await withClient(databaseUrl, (client) =>
    client.query(
      `WITH new_user AS (
         INSERT INTO app_user (role, name, phone, "dateOfBirth", "createdAt")
         VALUES ($1, $2, $3, $4, now()) RETURNING id
       )
       INSERT INTO session ("tokenHash", "userId", "lastUsedAt")
       SELECT encode(sha256(convert_to($5, 'UTF8')), 'hex'), id, '2100-01-01' FROM new_user`,
      [role, name, phone, dateOfBirth, token],
    ),
  );
  return token;
}
