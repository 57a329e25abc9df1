import type { ReactNode } from 'react';

import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';

import { Banner } from './banner';

/** Renders nothing while online. The default message is about prices. */
export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!isOffline) return null;
  return (
    <Banner tone="warn" icon="cloud-off-outline" message={message ?? t('common.offline.prices')} />
  );
}
