import { getTimeOfDay, HOUR_MS, MINUTE_MS } from './hub-time';

/** A daily range of hub times (HH:mm), both ends included. */
export interface OpeningHours {
  opensAt: string;
  closesAt: string;
}

export const HUB_HOURS: OpeningHours = { opensAt: '08:00', closesAt: '20:00' };

export function formatOpeningHours(hours: OpeningHours): string {
  return `${hours.opensAt}–${hours.closesAt}`;
}

/** Reads the canonical form that `formatOpeningHours` writes, such as "08:00–22:00". */
export function parseOpeningHours(text: string): OpeningHours {
  return { opensAt: text.slice(0, 5), closesAt: text.slice(-5) };
}

function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
}

export function isWithinHours(instant: number, hours: OpeningHours): boolean {
  const timeOfDay = getTimeOfDay(instant);
  return timeOfDay >= parseTimeOfDay(hours.opensAt) && timeOfDay <= parseTimeOfDay(hours.closesAt);
}
