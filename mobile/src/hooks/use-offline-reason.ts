import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';

/** Why an action that needs the server is disabled, or undefined while online. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation();
  return useIsOffline() ? t('common.offline.actionDisabled') : undefined;
}
