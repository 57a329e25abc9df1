import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Skeleton } from '@/components/common/skeleton';
import { StackHeader } from '@/components/common/stack-header';
import { sizes } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useGoBack } from '@/hooks/use-go-back';

export function FormSkeleton(): ReactNode {
  return [0, 1, 2].map((index) => (
    <Card key={index}>
      <Skeleton width="35%" />
      <Skeleton height={sizes.control} radius="pill" />
      <Skeleton width="50%" />
      <Skeleton height={sizes.control} radius="pill" />
    </Card>
  ));
}

interface RecordLoaderProps<Item> {
  /** The header's title while there is no record. */
  title: string;
  query: UseQueryResult<Item[]>;
  id: string;
  children: (item: Item) => ReactNode;
}

/** Renders the screen of one record of a staff list, or the state that explains its absence. */
export function RecordLoader<Item extends { id: string }>({
  title,
  query,
  id,
  children,
}: RecordLoaderProps<Item>): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack('/catalogue');
  const item = query.data?.find((candidate) => candidate.id === id);
  if (item) return children(item);

  return (
    <Screen header={<StackHeader title={title} fallbackHref="/catalogue" />}>
      {query.isSuccess && !query.isFetching ? (
        <EmptyState
          icon="magnify"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        >
          <Button title={t('catalogue.back')} onPress={goBack} />
        </EmptyState>
      ) : (
        <QueryState query={query} skeleton={<FormSkeleton />} />
      )}
    </Screen>
  );
}
