import { useIsFocused } from '@react-navigation/native';

/** A `refetchInterval` that stops while the screen is covered. Queries also pause in the background. */
export function usePollInterval(intervalMs: number): number | false {
  return useIsFocused() ? intervalMs : false;
}
