/** The half-open interval `[start, end)`, in epoch milliseconds. */
export interface Period {
  start: number;
  end: number;
}

export function hasOverlap(first: Period, second: Period): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Reads the period of a booking, quote or draft, whose instants are dates or ISO strings. */
export function getRidePeriod(ride: { pickupAt: Date | string; returnAt: Date | string }): Period {
  return { start: new Date(ride.pickupAt).getTime(), end: new Date(ride.returnAt).getTime() };
}

/** Returns the parts of `range` that no period in `excluded` covers, in ascending order. */
export function subtractPeriods(range: Period, excluded: readonly Period[]): Period[] {
  const overlapping = excluded.filter((period) => hasOverlap(period, range));
  const gaps: Period[] = [];
  let cursor = range.start;
  for (const period of overlapping.sort((first, second) => first.start - second.start)) {
    if (period.start > cursor) gaps.push({ start: cursor, end: period.start });
    cursor = Math.max(cursor, period.end);
  }
  if (cursor < range.end) gaps.push({ start: cursor, end: range.end });
  return gaps;
}
