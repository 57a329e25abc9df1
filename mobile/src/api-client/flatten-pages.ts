import type { InfiniteData } from '@tanstack/react-query';

/** Removes duplicates: an item that moves between two page requests appears in both pages. */
export function flattenPages<Item extends { id: string }>(
  list: InfiniteData<{ items: Item[] }> | undefined,
): Item[] {
  const items = list?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
