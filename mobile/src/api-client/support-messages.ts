import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { SupportMessage } from '@zoji/core/contract';

import { usePollInterval } from '@/hooks/use-poll-interval';
import {
  markMessageFailed,
  markMessageSending,
  removeOutgoingMessage,
  type OutgoingMessage,
} from '@/services/chat-store';
import {
  appendOlderPage,
  mergeNewestPage,
  prependMessage,
  type MessageHistory,
} from '@/utils/message-history';

import type { ApiError } from './api-error';
import type { ApiClient } from './client';
import { useApi } from './provider';
import { supportKeys, type Chat } from './support-keys';

function fetchMessagePage(
  api: ApiClient,
  { role, threadId }: Chat,
  options: { query?: { cursor: string }; signal?: AbortSignal },
): Promise<MessageHistory> {
  return role === 'staff'
    ? api.request('GET /staff/threads/:id/messages', { ...options, params: { id: threadId } })
    : api.request('GET /support/messages', options);
}

/** Not an infinite query, which would request every loaded page again on each poll. */
export function useMessages(chat: Chat, pollIntervalMs: number): UseQueryResult<MessageHistory> {
  const api = useApi();
  return useQuery({
    queryKey: supportKeys.getMessages(chat),
    queryFn: async ({ client, queryKey, signal }) => {
      const page = await fetchMessagePage(api, chat, { signal });
      return mergeNewestPage(client.getQueryData(queryKey), page);
    },
    staleTime: 0,
    refetchInterval: usePollInterval(pollIntervalMs),
    meta: { persist: chat.role === 'renter' },
  });
}

export function useLoadOlderMessages(
  chat: Chat,
): UseMutationResult<MessageHistory, ApiError, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cursor) => fetchMessagePage(api, chat, { query: { cursor } }),
    onSuccess: (page, cursor) => {
      queryClient.setQueryData<MessageHistory>(
        supportKeys.getMessages(chat),
        (history) => history && appendOlderPage(history, page, cursor),
      );
    },
  });
}

/** Keeps the message in the outbox until the server has it. Pass the same message to retry. */
export function useSendMessage(
  chat: Chat,
): UseMutationResult<SupportMessage, ApiError, OutgoingMessage> {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { id: chat.threadId };
  const queryKey = supportKeys.getMessages(chat);

  return useMutation({
    // Mutations of one scope run in series, so messages arrive in the order they were typed.
    scope: params,
    mutationFn: ({ id, text, booking }) => {
      const body = { id, text, bookingId: booking?.id };
      return chat.role === 'staff'
        ? api.request('POST /staff/threads/:id/messages', { params, body })
        : api.request('POST /support/messages', { body });
    },
    onMutate: (message) => markMessageSending(chat, message),
    onError: (error, { id }) => markMessageFailed(chat, id, error),
    onSuccess: async (message) => {
      // A poll that started before the message was stored would remove it again.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<MessageHistory>(
        queryKey,
        (history) => history && prependMessage(history, message),
      );
      removeOutgoingMessage(chat, message.id);
      void queryClient.invalidateQueries({ queryKey: supportKeys.getScope(chat.role) });
    },
  });
}

/** The variable is the id of the newest message on screen. */
export function useMarkMessagesRead({
  role,
  threadId,
}: Chat): UseMutationResult<void, ApiError, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (messageId) => {
      const body = { messageId };
      return role === 'staff'
        ? api.request('POST /staff/threads/:id/read', { params: { id: threadId }, body })
        : api.request('POST /support/read', { body });
    },
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: supportKeys.getUnreadCount(role) });
      void queryClient.invalidateQueries({ queryKey: supportKeys.inbox });
    },
  });
}
