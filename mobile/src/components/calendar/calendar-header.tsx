import { addHubDays, addHubMonths, DAYS_PER_WEEK } from '@zoji/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/icon-button';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import { MAX_GRID_FONT_SCALE } from './calendar-day';

const REFERENCE_MONDAY = '2024-01-01';
const WEEKDAY_DATES = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
  addHubDays(REFERENCE_MONDAY, index),
);

interface CalendarHeaderProps {
  month: string;
  minMonth: string;
  maxMonth: string;
  onChange: (month: string) => void;
}

export const CalendarHeader = memo(function CalendarHeader({
  month,
  minMonth,
  maxMonth,
  onChange,
}: CalendarHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth, formatPattern } = useFormat();

  return (
    <View>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('vehicle.calendar.previousMonth')}
          disabled={month <= minMonth}
          onPress={() => onChange(addHubMonths(month, -1))}
        />
        <Text variant="subheading" align="center" aria-live="polite" style={styles.cell}>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('vehicle.calendar.nextMonth')}
          disabled={month >= maxMonth}
          onPress={() => onChange(addHubMonths(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_DATES.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSoft"
            align="center"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.cell}
          >
            {formatPattern(date, 'EEEEEE')}
          </Text>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1 },
  weekdays: { flexDirection: 'row' },
});
