export const VEHICLE_PAPERS = ['insurance', 'registration', 'pollution'] as const;
export type VehiclePaper = (typeof VEHICLE_PAPERS)[number];

export const PAPER_WARNING_DAYS = 30;

export interface PaperExpiry {
  paper: VehiclePaper;
  /** The last date on which the paper is valid. */
  expiresOn: string;
}

/** Lists the papers that are no longer valid on `date`. A paper with no expiry date never lapses. */
export function listLapsedPapers(
  vehicle: Record<`${VehiclePaper}ExpiresOn`, string | null>,
  date: string,
): PaperExpiry[] {
  return VEHICLE_PAPERS.flatMap((paper) => {
    const expiresOn = vehicle[`${paper}ExpiresOn`];
    return expiresOn !== null && expiresOn < date ? { paper, expiresOn } : [];
  });
}
