import type { QueryClient } from '@tanstack/react-query';
import type { User } from '@zoji/core/contract';
import { createStore, useStore } from 'zustand';

import { clearAccountQueries, restoreQueries } from '@/api-client/query-persistence';
import { invalidateAvailability } from '@/api-client/query-scopes';

import { deleteSecret, readSecret, writeSecret } from './secure-storage';

const STORAGE_KEY = 'zoji.session';

/** The user is stored with the token, so that both are known at a cold start without a network. */
export interface Session {
  token: string;
  user: User;
}

/** `expired` is a 401 or an unreadable session: the renter signs in and keeps the same quote. */
export type SessionEndReason = 'signed_out' | 'expired' | 'account_changed';

type SessionEndListener = (reason: SessionEndReason) => void | Promise<void>;

const sessionEndListeners = new Set<SessionEndListener>();

const sessionStore = createStore<{ session: Session | null }>(() => ({ session: null }));

export function getSession(): Session | null {
  return sessionStore.getState().session;
}

/** For the API hooks that `SessionProvider` itself mounts. Screens call `useSession`. */
export function useSessionUser(): User | null {
  return useStore(sessionStore, ({ session }) => session?.user ?? null);
}

/**
 * Registers clean-up for account data kept outside the query cache, such as reminders and drafts.
 * Returns the function that unregisters it.
 */
export function onSessionEnd(listener: SessionEndListener): () => void {
  sessionEndListeners.add(listener);
  return () => sessionEndListeners.delete(listener);
}

/** Waits for every step, so that one storage failure neither skips the others nor blocks the app. */
async function settleSteps(operation: string, steps: Promise<void>[]): Promise<void> {
  for (const result of await Promise.allSettled(steps)) {
    if (result.status === 'rejected') console.warn(`Failed to ${operation}`, result.reason);
  }
}

async function readStoredSession(): Promise<Session | null> {
  try {
    return JSON.parse((await readSecret(STORAGE_KEY)) ?? 'null') as Session | null;
  } catch {
    // The keystore can be locked, or unable to decrypt after a device restore.
    return null;
  }
}

function storeSession(session: Session): Promise<void> {
  sessionStore.setState({ session });
  return settleSteps('store the session', [writeSecret(STORAGE_KEY, JSON.stringify(session))]);
}

/** Loads the stored session and the cached queries that its user, or a guest, may see. */
export async function restoreSession(queryClient: QueryClient): Promise<void> {
  const session = await readStoredSession();
  sessionStore.setState({ session });
  await restoreQueries(queryClient, { includeAccount: session !== null });
}

export async function startSession(queryClient: QueryClient, session: Session): Promise<void> {
  const previousUser = getSession()?.user;
  if (!previousUser) {
    // An unreadable session leaves its data on disk, in case it is readable at the next start.
    await endSession(queryClient, 'expired');
  } else if (previousUser.id !== session.user.id) {
    await endSession(queryClient, 'account_changed');
  }
  await storeSession(session);
  // Availability depends on the caller, whose own hold never blocks them.
  invalidateAvailability(queryClient);
}

/** Ignores a user other than the current one, as in a response that arrives after sign-out. */
export async function updateSessionUser(user: User): Promise<void> {
  const session = getSession();
  if (session?.user.id === user.id) await storeSession({ token: session.token, user });
}

export async function endSession(
  queryClient: QueryClient,
  reason: SessionEndReason,
): Promise<void> {
  sessionStore.setState({ session: null });
  invalidateAvailability(queryClient);
  await settleSteps('clear account data', [
    deleteSecret(STORAGE_KEY),
    clearAccountQueries(queryClient),
    ...[...sessionEndListeners].map(async (listener) => listener(reason)),
  ]);
}
