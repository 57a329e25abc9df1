const light = {
  ground: '#F6F5F1',
  card: '#FFFFFF',
  line: '#E4E2DB',
  text: '#14212B',
  textSoft: '#56636E',
  /** Text on a fill of `text`, such as the selected chip. */
  textInverse: '#FFFFFF',
  accent: '#F2A22C',
  onAccent: '#14212B',
  tint: '#FDF0D9',
  accentText: '#8F5200',
  good: '#1C7048',
  goodTint: '#E3F4EA',
  bad: '#B3311F',
  badTint: '#FCEAE6',
  backdrop: 'rgba(10, 20, 28, 0.5)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ground: '#0A141C',
  card: '#13222E',
  line: '#273947',
  text: '#F3F5F6',
  textSoft: '#A3B1BC',
  textInverse: '#14212B',
  accent: '#F2A22C',
  onAccent: '#14212B',
  tint: '#34352E',
  accentText: '#F6B756',
  good: '#62CC98',
  goodTint: '#153A31',
  bad: '#FF8F7D',
  badTint: '#3A2629',
  backdrop: 'rgba(0, 0, 0, 0.62)',
};

export const palettes = { light, dark };
export type ColorScheme = keyof typeof palettes;

/** The foreground and background that each meaning takes in badges, banners and toasts. */
export const tones = {
  info: { foreground: 'text', background: 'line' },
  warn: { foreground: 'accentText', background: 'tint' },
  good: { foreground: 'good', background: 'goodTint' },
  bad: { foreground: 'bad', background: 'badTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
