import { Platform } from 'react-native';

import {
  DEVANAGARI_LINE_HEIGHT_RATIO,
  fontFamilies,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useTranslation } from '@/context/language-context';

// Without a fallback, a browser draws missing glyphs (₹) and still-loading text in a serif.
const FONT_FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** The font of `variant` in the current language, also for inputs and third-party components. */
export function useTextStyle(variant: TextVariant, weight?: FontWeight): FontStyle {
  const { language } = useTranslation();
  const { fontSize, lineHeight, weight: defaultWeight } = textVariants[variant];

  return {
    fontFamily: fontFamilies[language][weight ?? defaultWeight] + FONT_FALLBACK,
    fontSize,
    lineHeight:
      language === 'hi' ? Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO) : lineHeight,
  };
}
