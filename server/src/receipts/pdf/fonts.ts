import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create as parseFont, type Font } from 'fontkit';

const { resolve: resolveModulePath } = createRequire(import.meta.url);

const WEIGHT_NAMES = { regular: '400Regular', semibold: '600SemiBold' } as const;
export type FontWeight = keyof typeof WEIGHT_NAMES;

export const PRIMARY_FAMILY = 'Poppins';

/** In order of preference. Poppins covers Latin, Devanagari and ₹. */
const FAMILIES = [
  PRIMARY_FAMILY,
  'Noto Sans',
  'Noto Sans Arabic',
  'Noto Sans Bengali',
  'Noto Sans Gujarati',
  'Noto Sans Gurmukhi',
  'Noto Sans Kannada',
  'Noto Sans Malayalam',
  'Noto Sans Oriya',
  'Noto Sans Tamil',
  'Noto Sans Telugu',
] as const;
export type FontFamily = (typeof FAMILIES)[number];

/** Parsing a font for each document would take most of its time and memory. */
const fontCache = new Map<string, Font>();

export function loadFont(family: FontFamily, weight: FontWeight): Font {
  const packageName = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const fileName = `${family.replaceAll(' ', '')}_${WEIGHT_NAMES[weight]}.ttf`;
  const modulePath = `${packageName}/${WEIGHT_NAMES[weight]}/${fileName}`;

  let font = fontCache.get(modulePath);
  if (!font) {
    font = parseFont(readFileSync(resolveModulePath(modulePath))) as Font;
    fontCache.set(modulePath, font);
  }
  return font;
}

/** Returns the first family that has a glyph for every character of `text`. */
export function findFontFamily(text: string): FontFamily | undefined {
  const codePoints = Array.from(text, (character) => character.codePointAt(0) ?? 0);
  return FAMILIES.find((family) => {
    const font = loadFont(family, 'regular');
    return codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint));
  });
}
