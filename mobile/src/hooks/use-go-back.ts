import { useRouter, type Href } from 'expo-router';
import { useCallback } from 'react';

/** Goes back, or to `fallbackHref` when a deep link or a reload left no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();

  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(fallbackHref);
  }, [router, fallbackHref]);
}
