import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { useStoredChoice } from '@/hooks/use-stored-choice';
import { createTranslator, LANGUAGES, type Language, type Translate } from '@/locales';
import { loadFonts } from '@/services/fonts';

interface Translation {
  t: Translate;
  language: Language;
  setLanguage: (language: Language) => void;
}

const LanguageContext = createContext<Translation | undefined>(undefined);

/** Follows `requestedLanguage` once its fonts have loaded, so text never changes face on screen. */
function useLanguageWithFonts(requestedLanguage: Language | undefined): Language | undefined {
  const [language, setLanguage] = useState<Language>();

  useEffect(() => {
    if (!requestedLanguage) return;
    let isCurrent = true;
    const applyLanguage = (): void => {
      if (isCurrent) setLanguage(requestedLanguage);
    };
    // After a failed load the text is still readable in the platform's font.
    loadFonts(requestedLanguage).then(applyLanguage, applyLanguage);
    return () => {
      isCurrent = false;
    };
  }, [requestedLanguage]);

  return language;
}

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const deviceLanguage = useLocales()[0].languageCode === 'hi' ? 'hi' : 'en';
  const [storedLanguage, setLanguage] = useStoredChoice('zoji.language', LANGUAGES, deviceLanguage);
  const language = useLanguageWithFonts(storedLanguage);

  const translation = useMemo(
    () => language && { t: createTranslator(language), language, setLanguage },
    [language, setLanguage],
  );

  return translation && <LanguageContext value={translation}>{children}</LanguageContext>;
}

export function useTranslation(): Translation {
  const translation = useContext(LanguageContext);
  if (!translation) throw new Error('useTranslation must be called inside LanguageProvider.');
  return translation;
}
