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

const characterSets = new Map<FontFamily, Set<string>>();

export function getFontPath(family: FontFamily, weight: FontWeight): string {
  const packageName = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const fileName = `${family.replaceAll(' ', '')}_${WEIGHT_NAMES[weight]}.ttf`;
  return resolveModulePath(`${packageName}/${WEIGHT_NAMES[weight]}/${fileName}`);
}

function loadCharacterSet(family: FontFamily): Set<string> {
  let characters = characterSets.get(family);
  if (!characters) {
    const font = parseFont(readFileSync(getFontPath(family, 'regular'))) as Font;
    characters = new Set(font.characterSet.map((codePoint) => String.fromCodePoint(codePoint)));
    characterSets.set(family, characters);
  }
  return characters;
}

/** Returns the first family that has a glyph for every character of `text`. */
export function findFontFamily(text: string): FontFamily | undefined {
  return FAMILIES.find((family) => {
    const characters = loadCharacterSet(family);
    return [...text].every((character) => characters.has(character));
  });
}
