import type { ReactNode } from 'react';

import { useInbox } from '@/api-client/support-threads';
import { Badge } from '@/components/common/badge';
import { EmptyState } from '@/components/common/empty-state';
import { OfflineBanner } from '@/components/common/offline-banner';
import { PagedList } from '@/components/common/paged-list';
import { QueryView } from '@/components/common/query-view';
import { RowsSkeleton } from '@/components/common/rows-skeleton';
import { Screen } from '@/components/common/screen';
import { TabHeader } from '@/components/common/tab-header';
import { useTranslation } from '@/context/language-context';
import { useRefetchWithBadge } from '@/hooks/use-refetch-with-badge';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { ThreadCard } from './thread-card';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useInbox();
  const unreadCount = useRefetchWithBadge(query.refetch);
  const refreshControl = useRefreshControl(query.refetch);
  const header = (
    <TabHeader
      title={t('common.tabs.inbox')}
      trailing={
        unreadCount > 0 && (
          <Badge tone="warn" label={t('support.inbox.unread', { count: unreadCount })} />
        )
      }
    />
  );

  if (!query.data?.length) {
    return (
      <Screen header={header} onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<RowsSkeleton />}>
          {() => (
            <EmptyState
              icon="inbox-outline"
              title={t('support.inbox.emptyTitle')}
              message={t('support.inbox.emptyMessage')}
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false}>
      <OfflineBanner message={t('common.offline.saved')} />
      <PagedList
        query={query}
        data={query.data}
        renderItem={({ item }) => <ThreadCard thread={item} />}
        skeleton={<RowsSkeleton />}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
