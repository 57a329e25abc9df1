import type { RouteHandlers } from '../http/route-handlers';
import { exportLedger } from './export-ledger';
import { readMoneyReport } from './read-money-report';

export const reportHandlers = {
  'GET /staff/money': (context, { query }) => readMoneyReport(context, query),
  'GET /staff/money/export': (context, { query, response }) =>
    exportLedger(context, query, response),
} satisfies Partial<RouteHandlers>;
