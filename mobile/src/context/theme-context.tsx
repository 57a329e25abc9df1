import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, useMemo } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type ColorScheme, type Palette } from '@/constants/colors';
import { useStoredChoice } from '@/hooks/use-stored-choice';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

interface Theme {
  colors: Palette;
  /** The scheme in effect, with `system` resolved. */
  scheme: ColorScheme;
  mode: ThemeMode;
  setMode: (mode: ThemeMode) => void;
}

const ThemeContext = createContext<Theme | undefined>(undefined);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [mode, setMode] = useStoredChoice('zoji.theme', THEME_MODES, 'system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme: ColorScheme = mode === 'light' || mode === 'dark' ? mode : systemScheme;

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].ground);
  }, [scheme]);

  const theme = useMemo(
    () => mode && { colors: palettes[scheme], scheme, mode, setMode },
    [scheme, mode, setMode],
  );

  return theme && <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside ThemeProvider.');
  return theme;
}
