import type { ReactNode } from 'react';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';

interface UncheckedBannerProps {
  message: string;
  onRetry: () => Promise<unknown>;
}

/** Says that cached data stands in for a failed check. Reconnecting retries by itself. */
export function UncheckedBanner({ message, onRetry }: UncheckedBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Banner
      icon="calendar-question"
      message={message}
      trailing={
        !isOffline && (
          <Button title={t('common.retry')} variant="outline" size="small" onPress={onRetry} />
        )
      }
    />
  );
}
