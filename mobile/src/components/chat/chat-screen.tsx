import { toIsoString } from '@zoji/core';
import type { AttachedBooking } from '@zoji/core/contract';
import { getRandomValues } from 'expo-crypto';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type FlatList } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { Chat } from '@/api-client/support-keys';
import { useSendMessage } from '@/api-client/support-messages';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { getServerNow } from '@/hooks/use-server-now';

import { ChatSkeleton } from './chat-skeleton';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { useChat, type ChatMessage } from './use-chat';

/** Browsers withhold `randomUUID` from plain HTTP origins, such as a development server's. */
function createMessageId(): string {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}

interface ChatScreenProps {
  chat: Chat;
  header: ReactNode;
  emptyState: ReactNode;
  /** The booking to attach to new messages. */
  bookingId?: string;
  /** Disables the composer and is shown above it. */
  closedNotice?: ReactNode;
}

export function ChatScreen({
  chat,
  header,
  emptyState,
  ...composerProps
}: ChatScreenProps): ReactNode {
  const { t } = useTranslation();
  const { historyQuery, messages } = useChat(chat);
  const { mutate: sendMessage } = useSendMessage(chat);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const hasMessages = messages.length > 0;

  function sendNewMessage(text: string, booking: AttachedBooking | null): void {
    sendMessage({ id: createMessageId(), text, booking, createdAt: toIsoString(getServerNow()) });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <>
          {header}
          {hasMessages && <OfflineBanner message={t('common.offline.saved')} />}
        </>
      }
      footer={<Composer chat={chat} onSend={sendNewMessage} {...composerProps} />}
    >
      {hasMessages ? (
        <MessageList
          ref={listRef}
          chat={chat}
          messages={messages}
          olderCursor={historyQuery.data?.nextCursor ?? null}
          onRetry={sendMessage}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.placeholder}>
          <QueryView query={historyQuery} skeleton={<ChatSkeleton />}>
            {() => emptyState}
          </QueryView>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.lg },
});
