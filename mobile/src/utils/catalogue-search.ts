import { normalizeDigits } from '@zoji/core';

function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/[\s.-]/g, '');
}

/** True if every word of `search` is in one of `fields`, whatever their case and spacing. */
export function isSearchMatch(search: string, fields: readonly string[]): boolean {
  const text = fields.map(normalizeSearchText).join(' ');
  return search.split(/\s+/).every((word) => text.includes(normalizeSearchText(word)));
}
