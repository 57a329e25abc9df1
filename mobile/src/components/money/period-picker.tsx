import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MonthCalendar } from '@/components/calendar/month-calendar';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Button } from '@/components/common/button';
import { Icon } from '@/components/common/icon';
import { IconButton } from '@/components/common/icon-button';
import { Row } from '@/components/common/row';
import { SegmentedControl } from '@/components/common/segmented-control';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { Columns } from '@/components/counter/columns';
import { sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import { getPeriodRange, shiftPeriod, type ReportPeriod } from './report-period';

const EARLIEST_DATE = '2020-01-01';

interface PeriodPickerProps {
  period: ReportPeriod;
  today: string;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodPicker({ period, today, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth, formatPattern, formatShortDate } = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { unit, date } = period;
  const dayTitle =
    date === today
      ? `${t('common.today')}, ${formatShortDate(date)}`
      : formatPattern(date, 'EEE d MMM yyyy');

  function selectDate(selectedDate: string): void {
    setIsCalendarOpen(false);
    onChange({ unit, date: selectedDate });
  }

  return (
    <>
      <Columns
        start={
          <SegmentedControl
            label={t('money.period.label')}
            options={[
              { value: 'day', label: t('money.period.day') },
              { value: 'month', label: t('money.period.month') },
            ]}
            value={unit}
            onChange={(selectedUnit) => onChange({ unit: selectedUnit, date })}
          />
        }
        end={
          <Row style={styles.pager}>
            <IconButton
              icon="chevron-left"
              variant="outline"
              label={t(`money.period.previous.${unit}`)}
              onPress={() => onChange(shiftPeriod(period, -1, today))}
            />
            <Touchable
              testID="money-period"
              onPress={() => setIsCalendarOpen(true)}
              style={styles.titleButton}
            >
              <Text variant="subheading" align="center" aria-live="polite" style={styles.title}>
                {unit === 'day' ? dayTitle : formatMonth(date)}
              </Text>
              <Icon name="chevron-down" color="textSoft" />
            </Touchable>
            <IconButton
              icon="chevron-right"
              variant="outline"
              label={t(`money.period.next.${unit}`)}
              disabled={getPeriodRange(period).to >= today}
              onPress={() => onChange(shiftPeriod(period, 1, today))}
            />
          </Row>
        }
      />
      <BottomSheet
        visible={isCalendarOpen}
        title={t('money.period.goTo')}
        onClose={() => setIsCalendarOpen(false)}
        footer={
          <Button variant="outline" title={t('common.today')} onPress={() => selectDate(today)} />
        }
      >
        <MonthCalendar
          range={{ from: date, to: null }}
          today={today}
          minDate={EARLIEST_DATE}
          maxDate={today}
          onDayPress={selectDate}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 1 },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
});
