import type { RouteHandlers } from '../http/route-handlers';
import { sendCode } from './send-code';
import { revokeSession } from './sessions';
import { verifyCode } from './verify-code';

export const authHandlers = {
  'POST /auth/otp': (context, { body, request }) =>
    sendCode(context, body.phone, String(request.ip)),
  'POST /auth/verify': (context, { body }) => verifyCode(context, body),
  'POST /auth/sign-out': (context, { request }) => revokeSession(context, request),
  'GET /me': (_context, { user }) => Promise.resolve(user),
} satisfies Partial<RouteHandlers>;
