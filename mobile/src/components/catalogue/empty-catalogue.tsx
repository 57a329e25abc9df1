import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { useTranslation } from '@/context/language-context';

export type CatalogueResource = 'vehicle' | 'gear';

export function EmptyCatalogue({ resource }: { resource: CatalogueResource }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon={resource === 'vehicle' ? 'motorbike' : 'tent'}
      title={t(`catalogue.${resource}.emptyTitle`)}
      message={t(`catalogue.${resource}.emptyMessage`)}
    >
      <Button
        icon="plus"
        title={t(`catalogue.${resource}.add`)}
        onPress={() => router.push(`/staff/${resource}/new`)}
      />
    </EmptyState>
  );
}

export function NoSearchMatch({ onClear }: { onClear: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      title={t('catalogue.noMatch.title')}
      message={t('catalogue.noMatch.message')}
    >
      <Button variant="outline" title={t('catalogue.noMatch.action')} onPress={onClear} />
    </EmptyState>
  );
}
