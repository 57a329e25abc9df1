import { useEffect } from 'react';

import { clearDraft } from '@/services/draft-store';
import { onSessionEnd } from '@/services/session';

/** Clears the draft with the account. After a 401 it stays, for the renter to sign in and book. */
export function useDraftCleanup(): void {
  useEffect(
    () =>
      onSessionEnd((reason) => {
        if (reason !== 'expired') clearDraft();
      }),
    [],
  );
}
