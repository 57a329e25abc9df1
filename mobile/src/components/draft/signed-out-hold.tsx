import { MINUTE_MS } from '@zoji/core';
import type { ReactNode } from 'react';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { useServerNow } from '@/hooks/use-server-now';
import { useDraft } from '@/services/draft-store';

/**
 * True if the session expired during a hold that is still live. The server then treats the renter
 * as a guest, and reports their own hold as another renter's booking.
 */
export function useHasSignedOutHold(): boolean {
  const { user } = useSession();
  const holdExpiresAt = useDraft((draft) => draft.holdExpiresAt);
  const now = useServerNow(MINUTE_MS);
  return !user && holdExpiresAt !== null && now < Date.parse(holdExpiresAt);
}

export function SignedOutHoldFooter(): ReactNode {
  const { t } = useTranslation();
  const openSignIn = useOpenSignIn();

  return (
    <>
      <Banner
        tone="warn"
        icon="timer-sand"
        title={t('quote.signedOut.title')}
        message={t('quote.signedOut.message')}
      />
      <Button title={t('common.signIn')} onPress={openSignIn} />
    </>
  );
}
