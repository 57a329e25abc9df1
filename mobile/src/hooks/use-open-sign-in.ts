import { usePathname, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that opens sign-in, which then comes back to the current screen. */
export function useOpenSignIn(): () => void {
  const router = useRouter();
  const returnTo = usePathname();
  return useCallback(
    () => router.push({ pathname: '/sign-in', params: { returnTo } }),
    [router, returnTo],
  );
}
