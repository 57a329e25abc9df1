import { addHubDays, MAX_DAYS_AHEAD } from '@zoji/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MonthCalendar } from '@/components/calendar/month-calendar';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Button } from '@/components/common/button';
import { IconButton } from '@/components/common/icon-button';
import { Row } from '@/components/common/row';
import { sizes } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import type { TimelineGrid } from './use-timeline-grid';

interface TimelinePagerProps {
  grid: TimelineGrid;
  /** Receives the new page's first date, or undefined for the page around today. */
  onChange: (firstDate: string | undefined) => void;
}

export function TimelinePager({ grid, onChange }: TimelinePagerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { today, firstDate, days } = grid;
  const dates = formatDateRange(firstDate, grid.lastDate);

  return (
    <Row style={styles.pager}>
      <IconButton
        variant="outline"
        icon="chevron-left"
        label={t('timeline.earlier')}
        onPress={() => onChange(addHubDays(firstDate, -days.length))}
      />
      <Button
        size="small"
        variant="outline"
        title={dates}
        aria-label={`${dates}, ${t('timeline.goToDate')}`}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.dates}
      />
      <IconButton
        variant="outline"
        icon="chevron-right"
        label={t('timeline.later')}
        onPress={() => onChange(addHubDays(firstDate, days.length))}
      />
      <Button
        size="small"
        variant="outline"
        title={t('common.today')}
        onPress={() => onChange(undefined)}
      />
      <BottomSheet
        visible={isCalendarOpen}
        title={t('timeline.goToDate')}
        onClose={() => setIsCalendarOpen(false)}
      >
        <MonthCalendar
          range={{ from: firstDate, to: grid.lastDate }}
          today={today}
          minDate={addHubDays(today, -MAX_DAYS_AHEAD)}
          maxDate={addHubDays(today, MAX_DAYS_AHEAD)}
          onDayPress={(date) => {
            setIsCalendarOpen(false);
            onChange(date);
          }}
        />
      </BottomSheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { maxWidth: sizes.contentWidth },
  dates: { flex: 1 },
});
