import { z } from 'zod';

import { normalizeDigits } from '../digits';
import { normalizeIdentifier } from '../identifiers';
import { parseOpeningHours } from '../opening-hours';
import { ADVANCE_PERCENT } from '../pricing';
import { CANCELLATION_TERMS } from '../refund';
import { dateRangeSchema } from './date-range';
import { createTextSchema, instantSchema, nameSchema } from './fields';
import { phoneSchema } from './phone';
import type { RouteDefinitions } from './route-definition';

const MAX_ADDRESS_LENGTH = 300;
const MAX_NOTICE_LENGTH = 300;

/** Rewrites a typed range such as "8.00 - 22:00" as "08:00–22:00". */
function normalizeHours(text: string): string {
  return normalizeDigits(text)
    .split(/[-–—]|to/)
    .map((time) => time.trim().replace('.', ':').padStart(5, '0'))
    .join('–');
}

function isAscendingHours(text: string): boolean {
  const { opensAt, closesAt } = parseOpeningHours(text);
  return opensAt < closesAt;
}

const openingHoursSchema = z
  .string()
  .overwrite(normalizeHours)
  .regex(/^([01]\d|2[0-3]):[0-5]\d–([01]\d|2[0-3]):[0-5]\d$/)
  .refine(isAscendingHours, 'invalid_range');

/** A message for renters that applies from `from` to `to`, both included. */
const noticeSchema = dateRangeSchema.safeExtend({
  text: createTextSchema(MAX_NOTICE_LENGTH).min(1),
});
export type Notice = z.infer<typeof noticeSchema>;

export const editableSettingsSchema = z.object({
  hubName: nameSchema,
  hubAddress: createTextSchema(MAX_ADDRESS_LENGTH),
  hubLatitude: z.number().min(-90).max(90).nullable(),
  hubLongitude: z.number().min(-180).max(180).nullable(),
  supportPhone: phoneSchema,
  supportHours: openingHoursSchema,
  gstRatePercent: z.number().min(0).max(100).multipleOf(0.01),
  notice: noticeSchema.nullable(),
  gstin: z
    .string()
    .overwrite(normalizeIdentifier)
    .regex(/^\d{2}[A-Z]{5}\d{4}[A-Z][A-Z\d]{3}$/)
    .nullable(),
  serviceCode: z
    .string()
    .overwrite(normalizeIdentifier)
    .regex(/^\d{4,8}$/)
    .nullable(),
});

export const settingsSchema = editableSettingsSchema.extend({
  /** Empty until the hub sets it. */
  supportPhone: z.string(),
  hubHours: z.string(),
  advancePercent: z.number(),
  freeCancelHours: z.int(),
  halfRefundHours: z.int(),
  serverTime: instantSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsRoutes = {
  'GET /health': {
    summary: 'Check that the database answers',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  'GET /settings': {
    summary: "Read the hub's settings and the server's time",
    access: 'public',
    reply: settingsSchema,
  },
  'PATCH /staff/settings': {
    summary: "Change the hub's settings",
    access: 'staff',
    body: editableSettingsSchema
      .extend({
        advancePercent: z.literal(ADVANCE_PERCENT, 'read_only'),
        freeCancelHours: z.literal(CANCELLATION_TERMS.freeCancelHours, 'read_only'),
      })
      .partial(),
    reply: settingsSchema,
  },
} as const satisfies RouteDefinitions;
