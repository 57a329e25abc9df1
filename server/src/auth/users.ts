import { toHubDate } from '@zoji/core';
import type { User } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import { UserEntity } from '../db/entities/user';
import { createFieldError } from '../http/api-error';

/** Returns null for an account that is deleted or has no profile yet. */
export function toUser({ id, phone, name, dateOfBirth, role, createdAt }: UserEntity): User | null {
  if (phone === null || name === null || dateOfBirth === null) return null;
  return { id, phone, name, dateOfBirth, role, createdAt: createdAt.toISOString() };
}

/** A new account has no profile: its owner enters one at their first sign-in. */
export async function findOrCreateUser(
  manager: EntityManager,
  phone: string,
  now: number,
): Promise<UserEntity> {
  await manager
    .createQueryBuilder()
    .insert()
    .into(UserEntity)
    .values({ phone, createdAt: new Date(now) })
    .orIgnore()
    .execute();
  return manager.findOneByOrFail(UserEntity, { phone });
}

export function assertPastDateOfBirth(dateOfBirth: string, now: number): void {
  if (dateOfBirth > toHubDate(now)) {
    throw createFieldError(
      'dateOfBirth',
      'invalid_date',
      `dateOfBirth ${dateOfBirth} is in the future.`,
    );
  }
}
