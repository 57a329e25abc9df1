import { useEffect } from 'react';
import { Platform } from 'react-native';

/** While `isEnabled`, the browser asks before it reloads or closes the page. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return;
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isEnabled]);
}
