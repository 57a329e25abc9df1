import type { QueryKey } from '@tanstack/react-query';
import type { Role } from '@zoji/core';

import { STAFF_SCOPE } from './query-scopes';

/** One side of a support thread. */
export interface Chat {
  /** The renter's user id. */
  threadId: string;
  /** The side that this device reads and writes as. */
  role: Role;
}

function getScope(role: Role): QueryKey {
  return role === 'staff' ? [STAFF_SCOPE, 'support'] : ['support'];
}

export const supportKeys = {
  getScope,
  inbox: [...getScope('staff'), 'inbox'],
  getThread: (threadId: string): QueryKey => [...getScope('staff'), 'thread', threadId],
  getMessages: ({ role, threadId }: Chat): QueryKey => [...getScope(role), 'messages', threadId],
  getUnreadCount: (role: Role): QueryKey => [...getScope(role), 'unread'],
};
