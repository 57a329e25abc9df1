import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '@/context/language-context';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

/** Shown by the router in place of a screen that threw while rendering. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  async function goHome(): Promise<void> {
    router.replace('/');
    await retry();
  }

  return (
    <Screen>
      <EmptyState
        icon="wrench-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button title={t('common.retry')} onPress={retry} />
        <Button title={t('common.goHome')} variant="outline" onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
