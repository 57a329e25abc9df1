export const WHITE = '#FFFFFF';
export const SHADOW = '#080D14';

/** Interpolates two `#RRGGBB` colours; `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, WHITE, ratio);
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, SHADOW, ratio);
}
