import type { MoneyReport } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { AmountRow } from '@/components/common/amount-row';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { EmptyState } from '@/components/common/empty-state';
import { Columns } from '@/components/counter/columns';
import { useTranslation } from '@/context/language-context';

import { CashFlowRows, listNonZeroFields, TAKINGS_FIELDS } from './cash-flow-rows';
import { DailyChart } from './daily-chart';
import { FigureCard } from './figure-card';
import { MethodList } from './method-list';
import type { ReportPeriod } from './report-period';
import { VehicleChart } from './vehicle-chart';

interface SectionProps {
  report: MoneyReport;
  unit: ReportPeriod['unit'];
}

function Takings({ report: { total, days }, unit }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FigureCard
      large
      testID="money-takings"
      icon="chart-line"
      title={t('money.takings.title')}
      amount={total.takings}
      definition={t('money.takings.definition')}
    >
      {unit === 'month' && <DailyChart days={days} />}
      <Divider />
      <CashFlowRows cashFlow={total} fields={TAKINGS_FIELDS} />
    </FigureCard>
  );
}

function Drawer({ byMethod }: Pick<MoneyReport, 'byMethod'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FigureCard
      fill="tint"
      testID="money-drawer"
      icon="cash-register"
      title={t('money.drawer.title')}
      amount={byMethod.cash.net}
      definition={t('money.drawer.definition')}
    >
      <CashFlowRows cashFlow={byMethod.cash} />
    </FigureCard>
  );
}

function AmountsKept({ kept }: Pick<MoneyReport, 'kept'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FigureCard
      testID="money-kept"
      icon="hand-coin-outline"
      title={t('money.kept.title')}
      amount={kept.total}
      definition={t('money.kept.definition')}
    >
      {kept.total !== 0 && (
        <>
          <Divider />
          <AmountRow label={t('money.kept.cancellations')} amount={kept.cancellations} />
          <AmountRow label={t('money.kept.noShows')} amount={kept.noShows} />
          <AmountRow label={t('money.kept.deposits')} amount={kept.deposits} />
        </>
      )}
    </FigureCard>
  );
}

function RefundsOwed({ online, counter }: MoneyReport['refundsOwed']): ReactNode {
  const { t } = useTranslation();
  const count = online.count + counter.count;

  if (count === 0) return null;
  return (
    <FigureCard
      testID="money-refunds-owed"
      icon="cash-refund"
      title={t('money.owed.title')}
      amount={online.amount + counter.amount}
      definition={t('money.owed.definition', { count })}
    >
      <Divider />
      <AmountRow label={t('money.owed.counter')} amount={counter.amount} />
      <AmountRow label={t('money.owed.online')} amount={online.amount} />
    </FigureCard>
  );
}

export function ReportView({
  report,
  unit,
  isCurrent,
}: SectionProps & { isCurrent: boolean }): ReactNode {
  const { t } = useTranslation();
  const { amount, count } = report.depositsHeld;
  const balances = (
    <>
      <FigureCard
        testID="money-deposits-held"
        icon="shield-lock-outline"
        title={t(`money.held.title.${isCurrent ? 'now' : unit}`)}
        amount={amount}
        definition={t(count === 0 ? 'money.held.none' : 'money.held.definition', { count })}
      />
      <RefundsOwed {...report.refundsOwed} />
    </>
  );

  if (listNonZeroFields(report.total).length === 0 && report.kept.total === 0) {
    return (
      <Columns
        start={
          <Card>
            <EmptyState
              icon="wallet-outline"
              title={t('money.empty.title')}
              message={t(`money.empty.${unit}`)}
            />
          </Card>
        }
        end={
          <>
            {balances}
            <VehicleChart report={report} />
          </>
        }
      />
    );
  }
  return (
    <Columns
      start={
        <>
          <Takings report={report} unit={unit} />
          <Drawer byMethod={report.byMethod} />
          <MethodList report={report} />
        </>
      }
      end={
        <>
          {balances}
          <AmountsKept kept={report.kept} />
          <VehicleChart report={report} />
        </>
      }
    />
  );
}
