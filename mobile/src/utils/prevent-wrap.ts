/** Replaces spaces with no-break spaces, so that a plate or a booking code stays on one line. */
export function preventWrap(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
