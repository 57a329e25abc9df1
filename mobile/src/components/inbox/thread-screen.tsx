import { formatPhone } from '@zoji/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useThread } from '@/api-client/support-threads';
import { ChatScreen } from '@/components/chat/chat-screen';
import { ChatSkeleton } from '@/components/chat/chat-skeleton';
import { Banner } from '@/components/common/banner';
import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { useTranslation } from '@/context/language-context';

import { CallThreadButton } from './call-thread-button';
import { ThreadBooking } from './thread-booking';
import { getThreadTitle } from './thread-title';

export function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, bookingId } = useLocalSearchParams<{ id: string; bookingId?: string }>();
  const threadQuery = useThread(id);
  const thread = threadQuery.data;
  const isDeleted = threadQuery.error?.code === 'not_found';

  if (!thread || isDeleted) {
    return (
      <Screen header={<StackHeader title={t('common.tabs.inbox')} fallbackHref="/inbox" />}>
        {isDeleted ? (
          <EmptyState
            icon="account-off-outline"
            title={t('support.inbox.deletedTitle')}
            message={t('support.inbox.deletedMessage')}
          />
        ) : (
          <QueryState query={threadQuery} skeleton={<ChatSkeleton />} />
        )}
      </Screen>
    );
  }
  return (
    <ChatScreen
      key={id}
      chat={{ threadId: id, role: 'staff' }}
      bookingId={bookingId}
      header={
        <>
          <StackHeader
            title={getThreadTitle(thread)}
            subtitle={formatPhone(thread.renter.phone)}
            fallbackHref="/inbox"
            trailing={<CallThreadButton thread={thread} />}
          />
          {thread.booking && <ThreadBooking booking={thread.booking} />}
          {!thread.renter.hasSignedIn && (
            <Banner tone="warn" message={t('support.inbox.notSignedIn')} />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="chat-outline"
          title={t('support.inbox.newThreadTitle')}
          message={t('support.inbox.newThreadMessage')}
        />
      }
    />
  );
}
