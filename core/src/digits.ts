/** Code points of zero in Arabic-Indic, Urdu, Devanagari and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0xff10];

/** Replaces the digits of regional keyboards with ASCII digits. */
export function normalizeDigits(text: string): string {
  return Array.from(text, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((first) => codePoint >= first && codePoint <= first + 9);
    return zero === undefined ? character : String(codePoint - zero);
  }).join('');
}
