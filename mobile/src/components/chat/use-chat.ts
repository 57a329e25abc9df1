import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { SupportMessage } from '@zoji/core/contract';
import { useEffect, useMemo } from 'react';

import type { Chat } from '@/api-client/support-keys';
import { useMarkMessagesRead, useMessages } from '@/api-client/support-messages';
import { removeOutgoingMessage, useOutbox, type OutgoingMessage } from '@/services/chat-store';
import type { MessageHistory } from '@/utils/message-history';

const CHAT_POLL_MS = 4000;

export type ChatMessage = SupportMessage | OutgoingMessage;

interface ChatContent {
  historyQuery: UseQueryResult<MessageHistory>;
  /** Newest first: the outbox, then the stored messages. */
  messages: ChatMessage[];
}

export function isStoredMessage(message: ChatMessage): message is SupportMessage {
  return 'sender' in message;
}

/** Polls the thread while its screen is visible, and marks what arrives as read. */
export function useChat(chat: Chat): ChatContent {
  const historyQuery = useMessages(chat, CHAT_POLL_MS);
  const { data: history, dataUpdatedAt } = historyQuery;
  const outbox = useOutbox(chat);
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMarkMessagesRead(chat);
  const newestIncoming = history?.items.find(({ sender }) => sender !== chat.role);

  // `dataUpdatedAt` repeats a failed request after the next poll.
  useEffect(() => {
    if (isFocused && newestIncoming && !newestIncoming.isRead) markRead(newestIncoming.id);
  }, [isFocused, newestIncoming, dataUpdatedAt, markRead]);

  // A request whose response was lost has failed on the device, but a poll finds its message.
  const storedIds = useMemo(() => new Set(history?.items.map(({ id }) => id)), [history]);
  useEffect(() => {
    for (const { id } of outbox) if (storedIds.has(id)) removeOutgoingMessage(chat, id);
  }, [chat, outbox, storedIds]);

  const messages = useMemo(
    () => [...outbox.filter(({ id }) => !storedIds.has(id)), ...(history?.items ?? [])],
    [outbox, storedIds, history],
  );
  return { historyQuery, messages };
}
