import type { RouteHandlers } from '../http/route-handlers';
import { deleteAccount } from './delete-account';
import { updateProfile } from './update-profile';

export const accountHandlers = {
  'PATCH /me': (context, { user, body }) => updateProfile(context, user.id, body),
  'DELETE /me': (context, { user }) => deleteAccount(context, user.id),
} satisfies Partial<RouteHandlers>;
