import { useQuery } from '@tanstack/react-query';

import { updateSessionUser, useSessionUser } from '@/services/session';

import { useGear } from './gear';
import { useApi } from './provider';
import { useSettings } from './settings';
import { useVehicles } from './vehicles';

/** Picks up a changed name or role, and finds out early that the token was revoked. */
function useUserRefresh(): void {
  const api = useApi();
  const userId = useSessionUser()?.id;
  useQuery({
    queryKey: ['me', userId],
    queryFn: async ({ signal }) => {
      const user = await api.request('GET /me', { signal });
      await updateSessionUser(user);
      return user;
    },
    enabled: userId !== undefined,
  });
}

/** Keeps the user and the catalogue fresh on the device, whichever screens have been visited. */
export function BackgroundSync(): null {
  useUserRefresh();
  useSettings();
  useVehicles();
  useGear();
  return null;
}
