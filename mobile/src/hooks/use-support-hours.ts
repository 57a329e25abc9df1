import { isWithinHours, parseOpeningHours, type OpeningHours } from '@zoji/core';

import { useSettings } from '@/api-client/settings';

import { useServerNow } from './use-server-now';

const UPDATE_INTERVAL_MS = 10_000;

/** By the server's clock. Undefined until the settings have loaded once. */
export function useSupportHours(): (OpeningHours & { isOpen: boolean }) | undefined {
  const settings = useSettings().data;
  const now = useServerNow(UPDATE_INTERVAL_MS);
  if (!settings) return undefined;
  const hours = parseOpeningHours(settings.supportHours);
  return { ...hours, isOpen: isWithinHours(now, hours) };
}
