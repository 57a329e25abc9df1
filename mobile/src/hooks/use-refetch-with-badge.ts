import { useIsFocused } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUnreadCount } from '@/api-client/support-threads';

/** Refetches when the tab is opened or its badge changes, so both agree. Returns the badge's count. */
export function useRefetchWithBadge(
  refetch: (options: RefetchOptions) => Promise<unknown>,
): number {
  const unreadCount = useUnreadCount();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, unreadCount, refetch]);

  return unreadCount;
}
