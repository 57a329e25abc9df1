import { addHubDays, MAX_DAYS_AHEAD, MAX_RENTAL_DAYS, toHubDate } from '@zoji/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthCalendar } from '@/components/calendar/month-calendar';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { IconButton } from '@/components/common/icon-button';
import { TabHeader } from '@/components/common/tab-header';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

interface DayHeaderProps {
  date: string;
  now: number;
  onChange: (date: string) => void;
}

export function DayHeader({ date, now, onChange }: DayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate, formatRelativeDate, formatShortDate } = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = toHubDate(now);
  const isNearToday = date >= addHubDays(today, -1) && date <= addHubDays(today, 1);

  function selectDate(nextDate: string): void {
    setIsCalendarOpen(false);
    onChange(nextDate);
  }

  const controls = (
    <Card padded={false}>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label={t('counter.today.previousDay')}
          onPress={() => onChange(addHubDays(date, -1))}
        />
        <IconButton
          icon="calendar-month-outline"
          color={date === today ? 'text' : 'accentText'}
          label={t('counter.today.chooseDay')}
          onPress={() => setIsCalendarOpen(true)}
        />
        <IconButton
          icon="chevron-right"
          label={t('counter.today.nextDay')}
          onPress={() => onChange(addHubDays(date, 1))}
        />
      </View>
    </Card>
  );

  return (
    <>
      <TabHeader
        eyebrow={formatLongDate(date)}
        title={isNearToday ? formatRelativeDate(date, now) : formatShortDate(date)}
        trailing={controls}
      />
      <BottomSheet
        visible={isCalendarOpen}
        title={t('counter.today.chooseDay')}
        onClose={() => setIsCalendarOpen(false)}
        footer={
          <Button
            variant="outline"
            title={t('counter.today.backToToday')}
            onPress={() => selectDate(today)}
          />
        }
      >
        <MonthCalendar
          range={{ from: date, to: date }}
          today={today}
          minDate={addHubDays(today, -MAX_DAYS_AHEAD)}
          maxDate={addHubDays(today, MAX_DAYS_AHEAD + MAX_RENTAL_DAYS)}
          onDayPress={selectDate}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
});
