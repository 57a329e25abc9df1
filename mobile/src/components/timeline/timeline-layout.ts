import { DAY_MS, getBlockedPeriod, hasOverlap, type Period } from '@zoji/core';
import type { Block, TimelineRide, TimelineVehicle } from '@zoji/core/contract';

export type TimelineEntry = { period: Period } & ({ ride: TimelineRide } | { block: Block });

/** An entry's touch target covers whole days, so it is never narrower than one day column. */
export interface PlacedEntry {
  entry: TimelineEntry;
  firstDayIndex: number;
  /** Exclusive. */
  endDayIndex: number;
  laneIndex: number;
}

export function getTimelineRidePeriod({ from, to }: TimelineRide): Period {
  return { start: Date.parse(from), end: Date.parse(to) };
}

/** The part of `period` inside `page`, in days from the start of the page. */
export function clipToPage(period: Period, page: Period): Period {
  return {
    start: (Math.max(period.start, page.start) - page.start) / DAY_MS,
    end: (Math.min(period.end, page.end) - page.start) / DAY_MS,
  };
}

/** Entries that share a day, such as an overdue ride and the next booking, get separate lanes. */
export function placeEntries(
  { rides, blocks }: Pick<TimelineVehicle, 'rides' | 'blocks'>,
  page: Period,
): PlacedEntry[] {
  const entries: TimelineEntry[] = [
    ...rides.map((ride) => ({ ride, period: getTimelineRidePeriod(ride) })),
    ...blocks.map((block) => ({ block, period: getBlockedPeriod(block) })),
  ];
  const laneEnds: number[] = [];

  return entries
    .filter((entry) => hasOverlap(entry.period, page))
    .sort((first, second) => first.period.start - second.period.start)
    .map((entry) => {
      const { start, end } = clipToPage(entry.period, page);
      const firstDayIndex = Math.floor(start);
      const endDayIndex = Math.ceil(end);
      const freeLaneIndex = laneEnds.findIndex((laneEnd) => laneEnd <= firstDayIndex);
      const laneIndex = freeLaneIndex === -1 ? laneEnds.length : freeLaneIndex;
      laneEnds[laneIndex] = endDayIndex;
      return { entry, firstDayIndex, endDayIndex, laneIndex };
    });
}
