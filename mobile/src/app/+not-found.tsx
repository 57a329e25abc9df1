import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { useTranslation } from '@/context/language-context';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="sign-direction"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button title={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
