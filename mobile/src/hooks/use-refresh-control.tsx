import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/context/theme-context';
import { useIsOffline } from '@/hooks/use-is-offline';

/** A list's `refreshControl`. It spins for a pull only, never for a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      // An offline refetch stays pending until the connection returns.
      refreshing={isRefreshing && !isOffline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.textSoft}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.card}
    />
  );
}
