export type FontWeight = 'regular' | 'medium' | 'semibold';

/** Outfit has no Devanagari, so Hindi is set in Poppins. */
export const fontFamilies = {
  en: { regular: 'Outfit_400Regular', medium: 'Outfit_500Medium', semibold: 'Outfit_600SemiBold' },
  hi: {
    regular: 'Poppins_400Regular',
    medium: 'Poppins_500Medium',
    semibold: 'Poppins_600SemiBold',
  },
} as const;

/** Devanagari vowel signs are clipped below this ratio of line height to font size. */
export const DEVANAGARI_LINE_HEIGHT_RATIO = 1.55;

export const textVariants = {
  display: { fontSize: 32, lineHeight: 40, weight: 'semibold' },
  title: { fontSize: 24, lineHeight: 30, weight: 'semibold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'semibold' },
  subheading: { fontSize: 18, lineHeight: 24, weight: 'medium' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;
