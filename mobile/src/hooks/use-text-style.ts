import {
  DEVANAGARI_LINE_HEIGHT_RATIO,
  fontFamilies,
  textVariants,
  type FontWeight,
  type TextVariant,
} from '@/constants/typography';
import { useTranslation } from '@/context/language-context';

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
    fontFamily: fontFamilies[language][weight ?? defaultWeight],
    fontSize,
    lineHeight:
      language === 'hi' ? Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO) : lineHeight,
  };
}
