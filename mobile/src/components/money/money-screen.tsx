import { MINUTE_MS, toHubDate } from '@zoji/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMoneyReport } from '@/api-client/reports';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { useHasColumns } from '@/components/counter/columns';
import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useServerNow } from '@/hooks/use-server-now';

import { ExportSheet } from './export-sheet';
import { PeriodPicker } from './period-picker';
import { getPeriodRange, type ReportPeriod } from './report-period';
import { ReportSkeleton } from './report-skeleton';
import { ReportView } from './report-view';

export function MoneyScreen(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasColumns = useHasColumns();
  const today = toHubDate(useServerNow(MINUTE_MS));
  const [unit, setUnit] = useState<ReportPeriod['unit']>('day');
  // Null follows `today`, which changes at midnight and when the server's time first arrives.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);

  const period = { unit, date: selectedDate ?? today };
  const range = getPeriodRange(period);
  const reportQuery = useMoneyReport(range);
  const isOutdated = reportQuery.data !== undefined && (isOffline || reportQuery.isError);

  function selectPeriod(selected: ReportPeriod): void {
    setUnit(selected.unit);
    setSelectedDate(selected.date === today ? null : selected.date);
  }

  return (
    <Screen
      wide={hasColumns}
      header={<StackHeader title={t('money.title')} fallbackHref="/today" />}
      footer={
        <Footer note={isOffline ? t('common.offline.actionDisabled') : undefined}>
          <Button
            icon="file-table-outline"
            title={t('money.export.title')}
            disabled={isOffline}
            onPress={() => setIsExportOpen(true)}
            style={hasColumns && styles.trailingButton}
          />
        </Footer>
      }
      onRefresh={reportQuery.refetch}
    >
      <PeriodPicker period={period} today={today} onChange={selectPeriod} />
      {isOutdated && (
        <Banner
          tone="warn"
          icon="cloud-off-outline"
          message={t('money.outdated')}
          trailing={
            <Button
              variant="ghost"
              size="small"
              title={t('common.retry')}
              onPress={() => reportQuery.refetch()}
            />
          }
        />
      )}
      <QueryView query={reportQuery} skeleton={<ReportSkeleton />}>
        {(report) => <ReportView report={report} unit={unit} isCurrent={range.to >= today} />}
      </QueryView>
      {isExportOpen && <ExportSheet period={period} onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  trailingButton: { alignSelf: 'flex-end' },
});
