import type { LicenceCategory } from './enums';
import { toHubDate } from './hub-time';

export const MIN_RENTER_AGE = 18;

/** A 29 February birthday counts from 1 March in a common year. */
export function isOfAge(dateOfBirth: string, pickupAt: number): boolean {
  const birthYear = Number(dateOfBirth.slice(0, 4));
  const firstEligibleDate = `${birthYear + MIN_RENTER_AGE}${dateOfBirth.slice(4)}`;
  return toHubDate(pickupAt) >= firstEligibleDate;
}

export function isLicenceSufficient(
  presented: LicenceCategory,
  required: LicenceCategory,
): boolean {
  return presented === 'MCWG' || required === 'MCWOG';
}
