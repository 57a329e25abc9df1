import { useCallback } from 'react';

import { useTranslation } from '@/context/language-context';
import { getErrorMessage } from '@/utils/error-message';

/** Returns a function that describes any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => getErrorMessage(error, t), [t]);
}
