/**
 * The Zoji mark on a square grid: the sun over a pass. The gap between the two peaks is the road,
 * so the mark also works in a single colour.
 */
export const BRAND_MARK = {
  gridSize: 100,
  peaksPath:
    'M26.6 27.3Q29 22.6 31.9 27L50 55C55 57.5 56 59.5 50 62C37 66.5 29 72 41 84H4.5Q.5 84 2.1 80.4Z' +
    'M70.8 34.4Q74.2 30.6 76.6 35.2L97.9 80.4Q99.5 84 95.5 84H63C45 75 47 70.5 57 66C66 61.5 61 57 52.4 54.2Z',
  sun: { cx: 53.4, cy: 29, r: 13 },
} as const;

export const BRAND_COLORS = { ink: '#14212B', snow: '#F6F5F1', saffron: '#F2A22C' } as const;
