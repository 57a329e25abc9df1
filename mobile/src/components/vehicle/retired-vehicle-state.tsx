import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { invalidateCatalogue } from '@/api-client/query-scopes';
import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { useTranslation } from '@/context/language-context';

export function RetiredVehicleState(): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function openBrowse(): void {
    // The cached catalogue may still list the retired vehicle.
    invalidateCatalogue(queryClient);
    router.dismissTo('/');
  }

  return (
    <EmptyState
      icon="motorbike-off"
      title={t('vehicle.retired.title')}
      message={t('vehicle.retired.message')}
    >
      <Button title={t('vehicle.retired.action')} onPress={openBrowse} />
    </EmptyState>
  );
}
