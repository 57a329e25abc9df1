import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Key prefix of public data that only staff change: settings, vehicles and gear. */
export const CATALOGUE_SCOPE = 'catalogue';
/** Key prefix of public data that any booking or block can change. */
export const AVAILABILITY_SCOPE = 'availability';
/** Key prefix of staff data. It describes other people, so it is never written to the device. */
export const STAFF_SCOPE = 'staff';

/** Every key outside the two public scopes belongs to the account and ends with its session. */
export function isAccountQuery({ queryKey: [scope] }: { queryKey: QueryKey }): boolean {
  return scope !== CATALOGUE_SCOPE && scope !== AVAILABILITY_SCOPE;
}

export function invalidateAvailability(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [AVAILABILITY_SCOPE] });
}

/** Also invalidates availability, whose replies contain catalogue names and prices. */
export function invalidateCatalogue(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [CATALOGUE_SCOPE] });
  invalidateAvailability(queryClient);
}
