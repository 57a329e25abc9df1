import { profileSchema, userSchema } from './auth';
import type { RouteDefinitions } from './route-definition';

export const accountRoutes = {
  'PATCH /me': {
    summary: 'Change the name or date of birth of the account and its upcoming app bookings',
    access: 'user',
    body: profileSchema.partial(),
    reply: userSchema,
  },
  'DELETE /me': {
    summary: 'Delete the account, unless it has a live booking or a refund due at the counter',
    access: 'user',
  },
} as const satisfies RouteDefinitions;
