import {
  addHubDays,
  DAY_MS,
  getDatesPeriod,
  listHubDates,
  MINUTE_MS,
  toHubDate,
  type Period,
} from '@zoji/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/spacing';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';

/** Beyond this text scale, a phone would have room for fewer than three days. */
export const MAX_TIMELINE_FONT_SCALE = 1.4;

const VEHICLE_COLUMN_WIDTH = { compact: 108, wide: 220 };
const LANE_HEIGHT = 48;
const MAX_DAY_COUNT = 14;

export interface TimelineDay {
  date: string;
  weekday: string;
  longLabel: string;
}

/** The days of the current page and the dimensions that fit them to the window. */
export interface TimelineGrid {
  today: string;
  firstDate: string;
  lastDate: string;
  page: Period;
  days: TimelineDay[];
  isWide: boolean;
  vehicleColumnWidth: number;
  dayWidth: number;
  laneHeight: number;
  /** The x offset of the current time within the days, or null if it is on another page. */
  nowOffset: number | null;
}

/** Without `chosenDate`, the page starts yesterday, so that overdue rides and returns show. */
export function useTimelineGrid(chosenDate: string | undefined): TimelineGrid {
  const { formatPattern, formatLongDate } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const now = useServerNow(MINUTE_MS);

  return useMemo(() => {
    const scale = Math.max(1, Math.min(fontScale, MAX_TIMELINE_FONT_SCALE));
    const isWide = width > sizes.contentWidth;
    const vehicleColumnWidth = VEHICLE_COLUMN_WIDTH[isWide ? 'wide' : 'compact'] * scale;
    const trackWidth = Math.min(width, sizes.wideContentWidth) - vehicleColumnWidth;
    const dayCount = Math.max(
      1,
      Math.min(MAX_DAY_COUNT, Math.floor(trackWidth / sizes.touchTarget)),
    );
    const dayWidth = trackWidth / dayCount;

    const today = toHubDate(now);
    const firstDate = chosenDate ?? addHubDays(today, -1);
    const lastDate = addHubDays(firstDate, dayCount - 1);
    const page = getDatesPeriod(firstDate, lastDate);
    const isNowOnPage = firstDate <= today && today <= lastDate;

    return {
      today,
      firstDate,
      lastDate,
      page,
      days: listHubDates(page).map((date) => ({
        date,
        weekday: formatPattern(date, 'EEE'),
        longLabel: formatLongDate(date),
      })),
      isWide,
      vehicleColumnWidth,
      dayWidth,
      laneHeight: LANE_HEIGHT * scale,
      nowOffset: isNowOnPage ? ((now - page.start) / DAY_MS) * dayWidth : null,
    };
  }, [chosenDate, width, fontScale, now, formatPattern, formatLongDate]);
}
