import { toHubDate, toInstant } from './hub-time';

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

export function isWithinHours(instant: number, hours: OpeningHours): boolean {
  const date = toHubDate(instant);
  return instant >= toInstant(date, hours.opensAt) && instant <= toInstant(date, hours.closesAt);
}
