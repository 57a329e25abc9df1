import { findDateError, getRidePeriod, MAX_AMOUNT, priceTrip, type Trip } from '@zoji/core';
import type { Quote, User } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import type { AvailabilityQuery } from '../availability/availability-query';
import { assertNoDateError } from '../availability/date-validation';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { loadSettings } from '../settings/read-settings';
import { assertOfAge } from './booking-guards';
import {
  findTripConflict,
  readCatalogueRows,
  selectTripResources,
  type TripResources,
} from './trip-resources';

export function assertTotalWithinLimit(total: number): void {
  if (total > MAX_AMOUNT) {
    throw new ApiError(
      'invalid_request',
      `The total of ${total} paise exceeds the limit of ${MAX_AMOUNT}.`,
    );
  }
}

/** Checks availability over `query.range` and prices it at today's rates. */
export async function quoteAvailableTrip(
  manager: EntityManager,
  resources: TripResources,
  query: AvailabilityQuery,
): Promise<Quote> {
  const conflict = await findTripConflict(manager, resources, query);
  if (conflict) throw conflict;
  const { gstRatePercent } = await loadSettings(manager);
  const quote = priceTrip(resources, query.range, gstRatePercent);
  assertTotalWithinLimit(quote.total);
  return quote;
}

export async function quoteTrip(
  { dataSource: { manager }, clock }: ServerContext,
  viewer: User | null,
  trip: Trip,
): Promise<Quote> {
  const range = getRidePeriod(trip);
  const now = clock();
  assertNoDateError(findDateError(range, now));
  if (viewer) assertOfAge(viewer.dateOfBirth, range.start);
  const resources = selectTripResources(await readCatalogueRows(manager, trip), trip);
  return quoteAvailableTrip(manager, resources, { range, now, viewer });
}
