import type { RouteHandlers } from '../http/route-handlers';
import { listMessages } from './load-messages';
import { listThreads, readThread } from './load-threads';
import { sendRenterMessage, sendStaffMessage } from './send-message';
import { countUnreadReplies, countUnreadThreads, markMessagesRead } from './unread';

export const supportHandlers = {
  'GET /support/messages': (context, { user, query }) =>
    listMessages(context, user.id, query.cursor),
  'POST /support/messages': (context, { user, body }) => sendRenterMessage(context, user, body),
  'POST /support/read': (context, { user, body }) =>
    markMessagesRead(context, { ...body, userId: user.id, sender: 'staff' }),
  'GET /support/unread': (context, { user }) => countUnreadReplies(context, user.id),
  'GET /staff/threads': (context, { query }) => listThreads(context, query.cursor),
  'GET /staff/unread-threads': (context) => countUnreadThreads(context),
  'GET /staff/threads/:id': (context, { params }) => readThread(context, params.id),
  'GET /staff/threads/:id/messages': (context, { params, query }) =>
    listMessages(context, params.id, query.cursor),
  'POST /staff/threads/:id/messages': (context, { user, params, body }) =>
    sendStaffMessage(context, user, params.id, body),
  'POST /staff/threads/:id/read': (context, { params, body }) =>
    markMessagesRead(context, { ...body, userId: params.id, sender: 'renter' }),
} satisfies Partial<RouteHandlers>;
