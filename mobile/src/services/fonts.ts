import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { loadAsync } from 'expo-font';

import type { Language } from '@/locales';

const FONT_SOURCES = {
  en: { Outfit_400Regular, Outfit_500Medium, Outfit_600SemiBold },
  hi: { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold },
};

export function loadFonts(language: Language): Promise<void> {
  return loadAsync(FONT_SOURCES[language]);
}
