import { useQueryClient } from '@tanstack/react-query';
import type { User } from '@zoji/core/contract';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { BackgroundSync } from '@/api-client/background-sync';
import { useApi } from '@/api-client/provider';
import { restoreServerClock } from '@/services/server-clock';
import {
  endSession,
  restoreSession,
  startSession,
  useSessionUser,
  type Session,
} from '@/services/session';

interface SessionContextValue {
  /** Null for a guest. */
  user: User | null;
  signIn: (session: Session) => Promise<void>;
  /** Pass `isTokenRevoked` when the server has already ended the session, as on account deletion. */
  signOut: (options?: { isTokenRevoked?: boolean }) => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

/** Renders nothing until the session, the cached queries and the clock offset are read from disk. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const api = useApi();
  const queryClient = useQueryClient();
  const user = useSessionUser();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // If storage fails, the app opens with an empty cache.
    void Promise.allSettled([restoreSession(queryClient), restoreServerClock()]).then(() => {
      setIsRestored(true);
    });
  }, [queryClient]);

  const value = useMemo<SessionContextValue>(
    () => ({
      user,
      signIn: (session) => startSession(queryClient, session),
      signOut: ({ isTokenRevoked } = {}) => {
        // Sign-out never waits for the network. Offline, the token's only copy is still deleted.
        if (!isTokenRevoked) api.request('POST /auth/sign-out').catch(() => undefined);
        return endSession(queryClient, 'signed_out');
      },
    }),
    [api, queryClient, user],
  );

  if (!isRestored) return null;
  return (
    <SessionContext value={value}>
      <BackgroundSync />
      {children}
    </SessionContext>
  );
}

export function useSession(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) throw new Error('useSession must be called inside <SessionProvider>');
  return value;
}
