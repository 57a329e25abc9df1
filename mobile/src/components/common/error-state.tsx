import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';

import { Button } from './button';
import { EmptyState } from './empty-state';

/** In a shorter window, the illustration would push Retry out of view. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** A failed load, worded as "offline" while there is no connection. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  const icon = isOffline ? 'cloud-off-outline' : 'alert-outline';

  return (
    <EmptyState
      icon={hasIllustration ? icon : undefined}
      title={t(isOffline ? 'common.offline.title' : 'common.loadFailed')}
      message={isOffline ? t('common.offline.message') : getErrorMessage(error)}
    >
      <Button
        title={t('common.retry')}
        variant={isOffline ? 'outline' : 'primary'}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
