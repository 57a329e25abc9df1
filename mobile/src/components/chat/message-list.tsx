import { MINUTE_MS, toHubDate } from '@zoji/core';
import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Chat } from '@/api-client/support-keys';
import { useLoadOlderMessages } from '@/api-client/support-messages';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useServerNow } from '@/hooks/use-server-now';
import type { OutgoingMessage } from '@/services/chat-store';

import { DaySeparator } from './day-separator';
import { MessageRow } from './message-row';
import type { ChatMessage } from './use-chat';

/** Follows new messages only near the end of the thread, so that reading history is not disturbed. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  chat: Chat;
  /** Newest first. */
  messages: ChatMessage[];
  olderCursor: string | null;
  onRetry: (message: OutgoingMessage) => void;
  ref: Ref<FlatList<ChatMessage>>;
}

function getMessageDate({ createdAt }: ChatMessage): string {
  return toHubDate(Date.parse(createdAt));
}

export function MessageList({
  chat,
  messages,
  olderCursor,
  onRetry,
  ref,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const now = useServerNow(MINUTE_MS);
  const olderPage = useLoadOlderMessages(chat);

  function loadOlderPage(): void {
    if (olderCursor && !olderPage.isPending) olderPage.mutate(olderCursor);
  }

  return (
    // An inverted list keeps the newest message in view when the keyboard shrinks it.
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      testID="message-list"
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const previous = messages[index + 1];
        const date = getMessageDate(item);
        const startsDay = !previous || getMessageDate(previous) !== date;
        return (
          <View>
            {startsDay && <DaySeparator date={date} now={now} />}
            <MessageRow
              chat={chat}
              message={item}
              previous={startsDay ? undefined : previous}
              next={messages[index - 1]}
              onRetry={onRetry}
            />
          </View>
        );
      }}
      onEndReached={olderPage.isError ? undefined : loadOlderPage}
      onEndReachedThreshold={0.3}
      ListFooterComponent={
        olderCursor ? (
          <View>
            {olderPage.isError && <Banner tone="bad" message={getErrorMessage(olderPage.error)} />}
            <Button
              variant="ghost"
              size="small"
              title={t('support.chat.loadOlder')}
              loading={olderPage.isPending}
              onPress={loadOlderPage}
            />
          </View>
        ) : null
      }
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
