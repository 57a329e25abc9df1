import { toHubDate } from './hub-time';
import type { Period } from './period';

export const VEHICLE_PAPERS = ['insurance', 'registration', 'pollution'] as const;
export type VehiclePaper = (typeof VEHICLE_PAPERS)[number];

export const PAPER_WARNING_DAYS = 30;

type PaperExpiryDates = Record<`${VehiclePaper}ExpiresOn`, string | null>;

export interface PaperExpiry {
  paper: VehiclePaper;
  /** The last date on which the paper is valid. */
  expiresOn: string;
}

/** Lists the papers that are no longer valid on `date`. A paper with no expiry date never lapses. */
export function listLapsedPapers(vehicle: PaperExpiryDates, date: string): PaperExpiry[] {
  return VEHICLE_PAPERS.flatMap((paper) => {
    const expiresOn = vehicle[`${paper}ExpiresOn`];
    return expiresOn !== null && expiresOn < date ? { paper, expiresOn } : [];
  });
}

/** Whether a paper rules out `ride`. Before its pickup day, a paper can still be renewed. */
export function hasBlockingPaper(vehicle: PaperExpiryDates, ride: Period, now: number): boolean {
  const isBeforePickupDay = toHubDate(now) < toHubDate(ride.start);
  return !isBeforePickupDay && listLapsedPapers(vehicle, toHubDate(ride.end)).length > 0;
}
