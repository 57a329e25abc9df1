import { BRAND_COLORS } from '@zoji/core';

import type { TextStyle } from './text-block';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 44 } as const;
export const CONTENT = { x: PAGE.margin, width: PAGE.width - 2 * PAGE.margin } as const;
export const FOOTER_TOP = PAGE.height - 50;

export const COLORS = {
  ...BRAND_COLORS,
  soft: '#56636E',
  softOnInk: '#A3B1BC',
  ridge: '#1D303E',
  line: '#E4E2DB',
  tint: '#FDF0D9',
  accentText: '#8F5200',
} as const;

export const TEXT_STYLES = {
  wordmark: { size: 26, weight: 'semibold', color: COLORS.snow },
  title: { size: 17, weight: 'semibold', color: COLORS.snow },
  number: { size: 11, weight: 'semibold', color: COLORS.saffron },
  issuedAt: { size: 9, weight: 'regular', color: COLORS.softOnInk },
  amount: { size: 26, weight: 'semibold', color: COLORS.ink },
  heading: { size: 8.5, weight: 'semibold', color: COLORS.accentText },
  strong: { size: 11, weight: 'semibold', color: COLORS.ink },
  body: { size: 10, weight: 'regular', color: COLORS.ink },
  caption: { size: 8.5, weight: 'regular', color: COLORS.soft },
} as const satisfies Record<string, TextStyle>;
