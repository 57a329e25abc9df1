import { zodResolver } from '@hookform/resolvers/zod';
import { getFinancialYear, toInstant } from '@zoji/core';
import { getFieldErrorCode, reportRangeSchema, type ReportRange } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { downloadLedger } from '@/api-client/reports';
import { Banner } from '@/components/common/banner';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Button } from '@/components/common/button';
import { ChoiceChips } from '@/components/common/choice-chips';
import { FormDateField } from '@/components/common/form-date-field';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import { useFileShare } from '@/hooks/use-file-share';
import { useFormat } from '@/hooks/use-format';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { getFinancialYearRange, getPeriodRange, type ReportPeriod } from './report-period';

interface RangePreset {
  label: string;
  range: ReportRange;
}

/** The day, the month and the financial year of `date`. */
function useRangePresets(date: string): RangePreset[] {
  const { t } = useTranslation();
  const { formatShortDate, formatPattern } = useFormat();
  const year = getFinancialYear(toInstant(date));
  const years = `${year}–${String(year + 1).slice(-2)}`;

  return [
    { label: formatShortDate(date), range: getPeriodRange({ unit: 'day', date }) },
    { label: formatPattern(date, 'MMMM'), range: getPeriodRange({ unit: 'month', date }) },
    { label: t('money.export.financialYear', { years }), range: getFinancialYearRange(year) },
  ];
}

interface ExportSheetProps {
  period: ReportPeriod;
  onClose: () => void;
}

export function ExportSheet({ period, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const presets = useRangePresets(period.date);
  const [errorMessage, setErrorMessage] = useState<string>();
  // This sheet closes only after the share sheet, which iOS would otherwise dismiss with it.
  const { share, isDownloading } = useFileShare(downloadLedger, {
    onShared: onClose,
    onError: setErrorMessage,
  });
  const { control, handleSubmit, reset } = useForm({
    defaultValues: getPeriodRange(period),
    resolver: zodResolver(reportRangeSchema, { error: getFieldErrorCode }),
  });
  const { from, to } = useWatch({ control });

  const submitExport = handleSubmit((range) => {
    setErrorMessage(undefined);
    share(range);
  });

  return (
    <BottomSheet
      visible
      title={t('money.export.title')}
      onClose={onClose}
      footer={
        <>
          {errorMessage ? <Banner tone="bad" message={errorMessage} /> : null}
          <Button
            title={t('money.export.submit')}
            loading={isDownloading}
            disabledReason={offlineReason}
            onPress={submitExport}
          />
        </>
      }
    >
      <Text color="textSoft">{t('money.export.description')}</Text>
      <ChoiceChips
        hideLabel
        label={t('money.period.label')}
        options={presets.map(({ label }, index) => ({ label, value: index }))}
        value={presets.findIndex(({ range }) => range.from === from && range.to === to)}
        onChange={(index) => reset(presets[index]?.range)}
      />
      <FormDateField control={control} name="from" label={t('money.export.from')} />
      <FormDateField control={control} name="to" label={t('money.export.to')} />
    </BottomSheet>
  );
}
