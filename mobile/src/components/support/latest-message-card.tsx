import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useMessages } from '@/api-client/support-messages';
import { SUMMARY_POLL_MS } from '@/api-client/support-threads';
import { MessagePreview } from '@/components/chat/message-preview';
import { Card } from '@/components/common/card';
import { IconTile } from '@/components/common/icon-tile';
import { useTranslation } from '@/context/language-context';
import { useRefetchWithBadge } from '@/hooks/use-refetch-with-badge';

export function LatestMessageCard({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const historyQuery = useMessages({ threadId: userId, role: 'renter' }, SUMMARY_POLL_MS);
  const unreadCount = useRefetchWithBadge(historyQuery.refetch);
  const message = historyQuery.data?.items[0];
  if (!message) return null;

  return (
    <Card border={unreadCount > 0 ? 'accent' : 'card'}>
      <MessagePreview
        title={t('support.yourChat')}
        leading={<IconTile icon="forum-outline" />}
        message={message}
        author={message.sender === 'renter' ? t('support.you') : null}
        unreadCount={unreadCount}
        onPress={() => router.push('/support-chat')}
      />
    </Card>
  );
}
