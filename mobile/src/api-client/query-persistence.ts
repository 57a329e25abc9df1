import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';

import { isAccountQuery, STAFF_SCOPE } from './query-scopes';

const PUBLIC_PREFIX = 'zoji.query.public.';
const ACCOUNT_PREFIX = 'zoji.query.account.';

/** Increment when a persisted reply changes shape. Rows of another version are discarded. */
const CACHE_VERSION = 1;

/** Android cannot read a row over 2 MB, and one UTF-16 code unit takes up to 3 bytes there. */
const MAX_ROW_LENGTH = 650_000;

interface StoredRow {
  version: number;
  state: DehydratedState;
}

interface QueryIdentity {
  queryKey: QueryKey;
  queryHash: string;
}

function getStorageKey(query: QueryIdentity): string {
  return (isAccountQuery(query) ? ACCOUNT_PREFIX : PUBLIC_PREFIX) + query.queryHash;
}

async function listStorageKeys(prefixes: string[]): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
}

async function writeQuery(queryClient: QueryClient, query: QueryIdentity): Promise<void> {
  const state = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ queryHash }) => queryHash === query.queryHash,
  });
  const row = JSON.stringify({ version: CACHE_VERSION, state } satisfies StoredRow);
  // A paged list that outgrows the limit keeps its previous row, which has its first pages.
  if (row.length <= MAX_ROW_LENGTH) await AsyncStorage.setItem(getStorageKey(query), row);
}

/**
 * Writes each query with `meta.persist` to its own row as soon as it receives data. A failed
 * refresh writes nothing, and rows never expire. Returns the function that stops persisting.
 */
export function persistQueries(queryClient: QueryClient): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const query: QueryIdentity = event.query;
    if (!event.query.meta?.persist || query.queryKey[0] === STAFF_SCOPE) return;
    writeQuery(queryClient, query).catch((error: unknown) => {
      console.warn(`Failed to persist query ${query.queryHash}`, error);
    });
  });
}

/** Loads persisted queries and marks them stale, so that each refreshes when it is first shown. */
export async function restoreQueries(
  queryClient: QueryClient,
  { includeAccount }: { includeAccount: boolean },
): Promise<void> {
  const prefixes = includeAccount ? [PUBLIC_PREFIX, ACCOUNT_PREFIX] : [PUBLIC_PREFIX];
  const keys = await listStorageKeys(prefixes);
  // Rows are independent: an unreadable one must not cost the renter the booking pass.
  await Promise.allSettled(
    keys.map(async (key) => {
      const row = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as StoredRow | null;
      if (row?.version === CACHE_VERSION) hydrate(queryClient, row.state);
      else await AsyncStorage.removeItem(key);
    }),
  );
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Removes the account's queries from mounted screens and memory synchronously, then from disk. */
export async function clearAccountQueries(queryClient: QueryClient): Promise<void> {
  const queryCache = queryClient.getQueryCache();
  for (const query of queryCache.findAll({ predicate: isAccountQuery })) {
    // Removal alone does not notify observers, which would keep rendering the old data.
    query.reset();
    queryCache.remove(query);
  }
  queryClient.getMutationCache().clear();
  const keys = await listStorageKeys([ACCOUNT_PREFIX]);
  // Android rejects an empty list of keys.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
