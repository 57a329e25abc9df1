import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SupportMessage } from '@zoji/core/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Chat } from '@/api-client/support-keys';

/** A message that the server has not acknowledged. */
export interface OutgoingMessage extends Pick<
  SupportMessage,
  'id' | 'text' | 'booking' | 'createdAt'
> {
  /** Not persisted: after a restart no request is in flight, and the message counts as failed. */
  attempt?: { isPending: boolean; error?: unknown };
}

interface ChatState {
  draft: string;
  /** Newest first. */
  outbox: OutgoingMessage[];
}

const EMPTY_CHAT: ChatState = { draft: '', outbox: [] };

const useChatStore = create<Record<string, ChatState>>()(
  persist(() => ({}), {
    name: 'zoji.chats',
    storage: createJSONStorage(() => AsyncStorage, {
      replacer: (key, value) => (key === 'attempt' ? undefined : value),
    }),
  }),
);

function getChatKey({ role, threadId }: Chat): string {
  return `${role}:${threadId}`;
}

function updateChat(chat: Chat, getChanges: (state: ChatState) => Partial<ChatState>): void {
  const key = getChatKey(chat);
  const { [key]: current = EMPTY_CHAT, ...otherChats } = useChatStore.getState();
  const updated = { ...current, ...getChanges(current) };
  const isEmpty = updated.draft === '' && updated.outbox.length === 0;
  useChatStore.setState(isEmpty ? otherChats : { ...otherChats, [key]: updated }, true);
}

export function useChatDraft(chat: Chat): string {
  return useChatStore((chats) => (chats[getChatKey(chat)] ?? EMPTY_CHAT).draft);
}

export function useOutbox(chat: Chat): OutgoingMessage[] {
  return useChatStore((chats) => (chats[getChatKey(chat)] ?? EMPTY_CHAT).outbox);
}

export function setChatDraft(chat: Chat, draft: string): void {
  updateChat(chat, () => ({ draft }));
}

export function markMessageSending(chat: Chat, message: OutgoingMessage): void {
  updateChat(chat, ({ outbox }) => ({
    outbox: [
      { ...message, attempt: { isPending: true } },
      ...outbox.filter(({ id }) => id !== message.id),
    ],
  }));
}

export function markMessageFailed(chat: Chat, messageId: string, error: unknown): void {
  updateChat(chat, ({ outbox }) => ({
    outbox: outbox.map((message) =>
      message.id === messageId ? { ...message, attempt: { isPending: false, error } } : message,
    ),
  }));
}

export function removeOutgoingMessage(chat: Chat, messageId: string): void {
  updateChat(chat, ({ outbox }) => ({ outbox: outbox.filter(({ id }) => id !== messageId) }));
}

export function clearChats(): void {
  useChatStore.setState({}, true);
}
