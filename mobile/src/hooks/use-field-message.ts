import { useCallback } from 'react';

import { useTranslation } from '@/context/language-context';
import { isTranslationKey } from '@/locales';

/**
 * Translates a form error, given as a `FieldErrorCode` or a translation key. Any other message is
 * taken to be translated already.
 */
export function useFieldMessage(): (message: string | undefined) => string | undefined {
  const { t } = useTranslation();

  return useCallback(
    (message) => {
      if (!message) return undefined;
      const key = [`errors.field.${message}`, message].find(isTranslationKey);
      return key ? t(key) : message;
    },
    [t],
  );
}
