import { DefaultTheme, ThemeProvider, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';

import { useDraftCleanup } from '@/components/draft/use-draft-cleanup';
import { useTheme } from '@/context/theme-context';
import { BookingSync } from '@/runtime/booking-sync';
import { clearChats } from '@/services/chat-store';
import { onSessionEnd } from '@/services/session';
import { deleteSharedFiles } from '@/services/shared-files';

import { AppStack } from './app-stack';

export function RootNavigator(): ReactNode {
  const { colors, scheme } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accentText,
        background: colors.ground,
        card: colors.card,
        text: colors.text,
        border: colors.line,
        notification: colors.accent,
      },
    }),
    [colors, scheme],
  );

  useDraftCleanup();
  useEffect(() => onSessionEnd(deleteSharedFiles), []);
  useEffect(() => onSessionEnd(clearChats), []);

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <AppStack />
      <BookingSync />
    </ThemeProvider>
  );
}
