import type { RouteReply, SupportMessage } from '@zoji/core/contract';

/** A gapless run of a thread's newest messages, newest first, and the cursor of what precedes it. */
export type MessageHistory = RouteReply<'GET /support/messages'>;

/** Keeps the older messages of `history` only if `page` overlaps it, since there may be a gap. */
export function mergeNewestPage(
  history: MessageHistory | undefined,
  page: MessageHistory,
): MessageHistory {
  if (!history || page.nextCursor === null) return page;
  const overlapIndex = history.items.findIndex(({ id }) => id === page.items.at(-1)?.id);
  if (overlapIndex === -1) return page;
  return { ...history, items: [...page.items, ...history.items.slice(overlapIndex + 1)] };
}

/** Ignores a page whose `cursor` is no longer the end of `history`. */
export function appendOlderPage(
  history: MessageHistory,
  page: MessageHistory,
  cursor: string,
): MessageHistory {
  if (history.nextCursor !== cursor) return history;
  return { items: [...history.items, ...page.items], nextCursor: page.nextCursor };
}

export function prependMessage(history: MessageHistory, message: SupportMessage): MessageHistory {
  if (history.items.some(({ id }) => id === message.id)) return history;
  return { ...history, items: [message, ...history.items] };
}
