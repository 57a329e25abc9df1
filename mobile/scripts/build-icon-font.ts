// Writes the MaterialCommunityIcons glyphs that the app names to assets/fonts. The whole font is 1.3 MB.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const ICON_PACKAGE = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE_DIRECTORIES = [
  path.join(__dirname, '../src'),
  path.join(__dirname, '../../dev/mobile'),
];
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/fonts');
const KEBAB_CASE_LITERAL = /(?<=['"])[a-z][a-z0-9-]*(?=['"])/g;

function readPackageFile(fileName: string): Buffer {
  return readFileSync(require.resolve(`${ICON_PACKAGE}/${fileName}`));
}

function listStringLiterals(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => source.match(KEBAB_CASE_LITERAL) ?? []);
}

async function buildIconFont(): Promise<void> {
  const literals = new Set(SOURCE_DIRECTORIES.flatMap(listStringLiterals));
  const glyphMapJson = readPackageFile('glyphmaps/MaterialCommunityIcons.json').toString();
  const glyphs = Object.entries(JSON.parse(glyphMapJson) as Record<string, number>).filter(
    ([name]) => literals.has(name),
  );
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const font = await subsetFont(readPackageFile('Fonts/MaterialCommunityIcons.ttf'), characters);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'icons.ttf'), font);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'icons.json'),
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
  console.log(`Wrote ${glyphs.length} glyphs in ${font.length} bytes to ${OUTPUT_DIRECTORY}`);
}

void buildIconFont();
