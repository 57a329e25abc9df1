import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ApiError } from '@/api-client/api-error';
import { invalidateCatalogue } from '@/api-client/query-scopes';
import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { useTranslation } from '@/context/language-context';

/** A retired vehicle is `not_found`; a link with a malformed id is `invalid_request`. */
export function isVehicleMissing(error: ApiError | null): boolean {
  return error?.code === 'not_found' || error?.code === 'invalid_request';
}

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
