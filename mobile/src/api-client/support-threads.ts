import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { RouteReply, SupportThread } from '@zoji/core/contract';

import { usePollInterval } from '@/hooks/use-poll-interval';
import { useSessionUser } from '@/services/session';

import { flattenPages } from './flatten-pages';
import { useApi } from './provider';
import { supportKeys } from './support-keys';

export const SUMMARY_POLL_MS = 15_000;

type InboxPages = InfiniteData<RouteReply<'GET /staff/threads'>>;

/** Unread replies for a renter, unread threads for staff, and 0 for a guest. */
export function useUnreadCount(): number {
  const api = useApi();
  const user = useSessionUser();
  const role = user?.role ?? 'renter';
  const { data } = useQuery({
    queryKey: supportKeys.getUnreadCount(role),
    queryFn: ({ signal }) =>
      api.request(role === 'staff' ? 'GET /staff/unread-threads' : 'GET /support/unread', {
        signal,
      }),
    enabled: user !== null,
    staleTime: 0,
    refetchInterval: usePollInterval(SUMMARY_POLL_MS),
  });
  return data?.count ?? 0;
}

export function useInbox(): UseInfiniteQueryResult<SupportThread[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: supportKeys.inbox,
    queryFn: ({ pageParam, signal }) =>
      api.request('GET /staff/threads', { query: { cursor: pageParam ?? undefined }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    staleTime: 0,
    refetchInterval: usePollInterval(SUMMARY_POLL_MS),
  });
}

export function useThread(id: string): UseQueryResult<SupportThread> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: supportKeys.getThread(id),
    queryFn: ({ signal }) => api.request('GET /staff/threads/:id', { params: { id }, signal }),
    initialData: () =>
      flattenPages(queryClient.getQueryData<InboxPages>(supportKeys.inbox)).find(
        (thread) => thread.id === id,
      ),
    staleTime: 0,
    refetchInterval: usePollInterval(SUMMARY_POLL_MS),
  });
}
