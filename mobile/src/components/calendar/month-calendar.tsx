import { DAYS_PER_WEEK, getDayStatus, type UnavailablePeriod } from '@zoji/core';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import useLatestCallback from 'use-latest-callback';

import { Card } from '@/components/common/card';
import { Text } from '@/components/common/text';
import { sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import { CalendarDay, type DateRange } from './calendar-day';
import { CalendarHeader } from './calendar-header';
import { CalendarLegend } from './calendar-legend';

const MONDAY = 1;
/** Below this window width, the screen's padding leaves a day narrower than a touch target. */
const MIN_PADDED_WIDTH = DAYS_PER_WEEK * sizes.touchTarget + 2 * (spacing.lg + spacing.xs);
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library memoizes its days and remounts them when `dayComponent` changes identity, so the
// component is constant and reads its content from a context.
const DayRendererContext = createContext<(date: string) => ReactNode>(() => null);

function GridDay({ date }: { date?: DateData }): ReactNode {
  const renderDay = useContext(DayRendererContext);
  return date ? renderDay(date.dateString) : null;
}

/** The header is outside the grid, so that its arrows keep focus when the month changes. */
function EmptyHeader(): ReactNode {
  return null;
}

function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

function clampMonth(month: string, minMonth: string, maxMonth: string): string {
  if (month < minMonth) return minMonth;
  return month > maxMonth ? maxMonth : month;
}

function containsDate({ from, to }: DateRange, date: string): boolean {
  return date >= from && date <= (to ?? from);
}

interface MonthCalendarProps {
  range: DateRange | null;
  onDayPress: (date: string) => void;
  /** The hub's current date. */
  today: string;
  /** The first date that can be chosen. Defaults to `today`. */
  minDate?: string;
  maxDate: string;
  /** Omit when availability is unknown: days then have no status, and there is no legend. */
  unavailable?: readonly UnavailablePeriod[];
  /** True while `unavailable` is being fetched. */
  isLoading?: boolean;
  isDayEnabled?: (date: string) => boolean;
}

export function MonthCalendar({
  range,
  onDayPress,
  today,
  minDate = today,
  maxDate,
  unavailable,
  isLoading = false,
  isDayEnabled = () => true,
}: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_PADDED_WIDTH;
  const [page, setPage] = useState({ from: range?.from, month: range && getMonth(range.from) });
  // A selection made elsewhere, such as a suggested date, brings its month into view.
  if (range && range.from !== page.from) setPage({ from: range.from, month: getMonth(range.from) });

  const minMonth = getMonth(minDate);
  const maxMonth = getMonth(maxDate);
  const month = clampMonth(page.month ?? minMonth, minMonth, maxMonth);

  const selectDay = useLatestCallback(onDayPress);
  const showMonth = useLatestCallback((nextMonth: string) =>
    setPage({ from: range?.from, month: nextMonth }),
  );

  const renderDay = (date: string): ReactNode => (
    <CalendarDay
      date={date}
      status={unavailable && date >= today ? getDayStatus(date, unavailable) : undefined}
      range={range && containsDate(range, date) ? range : null}
      isToday={date === today}
      isEnabled={date >= minDate && date <= maxDate && isDayEnabled(date)}
      onPress={selectDay}
    />
  );

  return (
    <Card style={[styles.card, isNarrow && styles.widenedCard]}>
      <CalendarHeader month={month} minMonth={minMonth} maxMonth={maxMonth} onChange={showMonth} />
      <DayRendererContext value={renderDay}>
        <Calendar
          key={month}
          current={`${month}-01`}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={GridDay}
          theme={GRID_THEME}
          style={styles.grid}
        />
      </DayRendererContext>
      {isLoading && (
        <Text variant="caption" color="textSoft" align="center" style={styles.legend}>
          {t('vehicle.calendar.loading')}
        </Text>
      )}
      {unavailable && (
        <View style={styles.legend}>
          <CalendarLegend />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingBottom: spacing.sm, gap: spacing.xs },
  widenedCard: { marginHorizontal: -spacing.md, paddingHorizontal: 0 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  legend: { paddingVertical: spacing.xs },
});
