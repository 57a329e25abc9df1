import { createHash, randomBytes } from 'node:crypto';

import { DAY_MS, MINUTE_MS, type Role } from '@zoji/core';
import type { User } from '@zoji/core/contract';
import type { Request } from 'express';
import { type EntityManager, LessThan } from 'typeorm';

import type { ServerContext } from '../context';
import { SessionEntity } from '../db/entities/session';
import type { UserEntity } from '../db/entities/user';
import { toUser } from './users';

const TOKEN_BYTES = 32;
/** A renter's token is long-lived because a visitor's SIM may receive no SMS in Kashmir. */
const IDLE_TIMEOUT_MS: Record<Role, number> = { renter: 180 * DAY_MS, staff: 30 * DAY_MS };
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USED_RESOLUTION_MS = MINUTE_MS;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function getTokenHash(request: Request): string | null {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return token ? hashToken(token) : null;
}

/** Returns the new bearer token. Only its hash is stored. */
export async function createSession(
  manager: EntityManager,
  userId: string,
  now: number,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await manager.insert(SessionEntity, {
    tokenHash: hashToken(token),
    userId,
    lastUsedAt: new Date(now),
  });
  return token;
}

/** Returns the caller with their current role, or null for a missing, unknown or expired token. */
export async function authenticateRequest(
  { dataSource, clock }: ServerContext,
  request: Request,
): Promise<User | null> {
  const tokenHash = getTokenHash(request);
  if (!tokenHash) return null;

  const [row] = await dataSource.query<(UserEntity & { lastUsedAt: Date })[]>(
    `SELECT app_user.*, session."lastUsedAt"
     FROM session JOIN app_user ON app_user.id = session."userId"
     WHERE session."tokenHash" = $1`,
    [tokenHash],
  );
  if (!row) return null;

  const now = clock();
  const idleMs = now - row.lastUsedAt.getTime();
  if (idleMs > IDLE_TIMEOUT_MS[row.role]) return null;
  if (idleMs >= LAST_USED_RESOLUTION_MS) {
    await dataSource.manager.update(SessionEntity, { tokenHash }, { lastUsedAt: new Date(now) });
  }
  return toUser(row);
}

export async function revokeSession(
  { dataSource }: ServerContext,
  request: Request,
): Promise<void> {
  const tokenHash = getTokenHash(request);
  if (tokenHash) await dataSource.manager.delete(SessionEntity, { tokenHash });
}

export async function deleteExpiredSessions({ dataSource, clock }: ServerContext): Promise<void> {
  const cutoff = new Date(clock() - Math.max(...Object.values(IDLE_TIMEOUT_MS)));
  await dataSource.manager.delete(SessionEntity, { lastUsedAt: LessThan(cutoff) });
}
