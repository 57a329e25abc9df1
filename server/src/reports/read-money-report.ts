import {
  getDatesPeriod,
  listHubDates,
  PAYMENT_METHODS,
  type PaymentMethod,
  sumBy,
} from '@zoji/core';
import type { CashFlow, MoneyReport, ReportRange } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import { type EntryType, getLedgerBounds, KEPT_TYPES, TAKINGS_TYPES } from './ledger';
import {
  type LedgerTotal,
  loadDepositsHeld,
  loadLedgerTotals,
  loadRefundsOwed,
  loadVehicleEarnings,
} from './report-queries';

function sumEntries(totals: LedgerTotal[], ...types: EntryType[]): number {
  return sumBy(totals, ({ type, amount }) => (types.includes(type) ? amount : 0));
}

function calculateCashFlow(totals: LedgerTotal[]): CashFlow {
  const takings = sumEntries(totals, ...TAKINGS_TYPES);
  return {
    advances: sumEntries(totals, 'advance'),
    balances: sumEntries(totals, 'balance'),
    extensions: sumEntries(totals, 'extension'),
    refunds: -sumEntries(totals, 'refund'),
    takings,
    depositsCollected: sumEntries(totals, 'deposit_collected'),
    depositsReturned: -sumEntries(totals, 'deposit_returned'),
    net: takings + sumEntries(totals, 'deposit_collected', 'deposit_returned'),
  };
}

function summarizeByMethod<Summary>(
  totals: LedgerTotal[],
  summarize: (totalsOfMethod: LedgerTotal[]) => Summary,
): Record<PaymentMethod, Summary> {
  const entries = PAYMENT_METHODS.map((method) => [
    method,
    summarize(totals.filter((total) => total.method === method)),
  ]);
  return Object.fromEntries(entries) as Record<PaymentMethod, Summary>;
}

/** Reads from one database snapshot, so the figures agree while payments keep arriving. */
export function readMoneyReport(
  { dataSource, clock }: ServerContext,
  range: ReportRange,
): Promise<MoneyReport> {
  const bounds = getLedgerBounds(range);
  return dataSource.transaction('REPEATABLE READ', async (manager) => {
    const { totals, takingsByVehicleId } = await loadLedgerTotals(manager, bounds);
    return {
      total: calculateCashFlow(totals),
      byMethod: summarizeByMethod(totals, calculateCashFlow),
      kept: {
        cancellations: sumEntries(totals, 'cancellation_kept'),
        noShows: sumEntries(totals, 'no_show_kept'),
        deposits: sumEntries(totals, 'deposit_kept'),
        total: sumEntries(totals, ...KEPT_TYPES),
        byMethod: summarizeByMethod(totals, (subset) => sumEntries(subset, ...KEPT_TYPES)),
      },
      depositsHeld: await loadDepositsHeld(manager, bounds),
      refundsOwed: await loadRefundsOwed(manager),
      days: listHubDates(getDatesPeriod(range.from, range.to)).map((date) => {
        const totalsOfDate = totals.filter((total) => total.date === date);
        return { date, takings: sumEntries(totalsOfDate, ...TAKINGS_TYPES) };
      }),
      vehicles: await loadVehicleEarnings(manager, bounds, clock(), takingsByVehicleId),
    };
  });
}
