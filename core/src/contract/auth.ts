import { z } from 'zod';

import { normalizeDigits } from '../digits';
import { ROLES } from '../enums';
import { SIGN_IN_CODE_LENGTH } from '../limits';
import { dateSchema, idSchema, instantSchema, nameSchema } from './fields';
import { indianMobileSchema } from './phone';
import type { RouteDefinitions } from './route-definition';

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  name: z.string(),
  dateOfBirth: dateSchema,
  role: z.enum(ROLES),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({ name: nameSchema, dateOfBirth: dateSchema });

const signInCodeSchema = z
  .string()
  .overwrite((text) => normalizeDigits(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'invalid_code');

export const authRoutes = {
  'POST /auth/otp': {
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: z.object({ phone: indianMobileSchema }),
  },
  'POST /auth/verify': {
    summary: 'Exchange a sign-in code for a token; a new number also sends its profile',
    access: 'public',
    body: profileSchema.partial().extend({ phone: indianMobileSchema, code: signInCodeSchema }),
    reply: z.object({ token: z.string(), user: userSchema }),
  },
  'POST /auth/sign-out': { summary: 'Revoke the token of this request', access: 'user' },
  'GET /me': { summary: 'Read the signed-in account', access: 'user', reply: userSchema },
} as const satisfies RouteDefinitions;
