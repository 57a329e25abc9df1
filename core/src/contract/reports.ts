import { z } from 'zod';

import { PAYMENT_METHODS } from '../enums';
import { createLimitedDateRangeSchema, dateRangeSchema } from './date-range';
import { dateSchema, idSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

const MAX_REPORT_DAYS = 366;

export const reportRangeSchema = dateRangeSchema;
export type ReportRange = z.infer<typeof reportRangeSchema>;

/** Money that moved in the period. Only `takings` and `net` can be negative. */
const cashFlowSchema = z.object({
  advances: z.int(),
  balances: z.int(),
  extensions: z.int(),
  refunds: z.int(),
  /** advances + balances + extensions − refunds */
  takings: z.int(),
  depositsCollected: z.int(),
  depositsReturned: z.int(),
  /** takings + depositsCollected − depositsReturned. For `cash`, the change in the drawer. */
  net: z.int(),
});
export type CashFlow = z.infer<typeof cashFlowSchema>;

const vehicleEarningsSchema = z.object({
  id: idSchema,
  model: z.string(),
  plate: z.string(),
  /** The vehicle's share of `total.takings`. */
  earnings: z.int(),
  /** Time between pickup and return within the period, in 24-hour days to one decimal. */
  daysOnRoad: z.number(),
});
export type VehicleEarnings = z.infer<typeof vehicleEarningsSchema>;

const liabilitySchema = z.object({ amount: z.int(), count: z.int() });
export type Liability = z.infer<typeof liabilitySchema>;

const moneyReportSchema = z.object({
  total: cashFlowSchema,
  byMethod: z.record(z.enum(PAYMENT_METHODS), cashFlowSchema),
  /** Money received earlier that the hub came to keep in the period. */
  kept: z.object({
    cancellations: z.int(),
    noShows: z.int(),
    deposits: z.int(),
    total: z.int(),
    byMethod: z.record(z.enum(PAYMENT_METHODS), z.int()),
  }),
  /** At the end of the period. */
  depositsHeld: liabilitySchema,
  /** At the time of the request, whatever the period. */
  refundsOwed: z.object({ online: liabilitySchema, counter: liabilitySchema }),
  days: z.array(z.object({ date: dateSchema, takings: z.int() })),
  /** Highest earnings first. A retired vehicle is listed only if it earned or was ridden. */
  vehicles: z.array(vehicleEarningsSchema),
});
export type MoneyReport = z.infer<typeof moneyReportSchema>;

export function getExportFileName({ from, to }: ReportRange): string {
  return `Zoji-money-${from === to ? from : `${from}-to-${to}`}.csv`;
}

export const reportRoutes = {
  'GET /staff/money': {
    summary: `Total the payment and counter records of up to ${MAX_REPORT_DAYS} hub days`,
    access: 'staff',
    query: createLimitedDateRangeSchema(MAX_REPORT_DAYS),
    reply: moneyReportSchema,
  },
  'GET /staff/money/export': {
    summary: 'Stream every ledger entry of any range of hub days',
    access: 'staff',
    query: reportRangeSchema,
    replyContentType: 'text/csv',
  },
} as const satisfies RouteDefinitions;
