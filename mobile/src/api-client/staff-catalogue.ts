import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { invalidateCatalogue, STAFF_SCOPE } from './query-scopes';

/** Shows a saved vehicle or gear item in its staff list at once, and refreshes every other view. */
export function storeCatalogueRecord<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  record: Item,
): void {
  queryClient.setQueryData<Item[]>(listKey, (items) =>
    items?.some(({ id }) => id === record.id)
      ? items.map((item) => (item.id === record.id ? record : item))
      : items?.concat(record),
  );
  void queryClient.invalidateQueries({ queryKey: [STAFF_SCOPE] });
  invalidateCatalogue(queryClient);
}
