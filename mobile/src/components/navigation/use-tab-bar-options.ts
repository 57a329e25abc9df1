import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';
import { useTextStyle } from '@/hooks/use-text-style';

const TAB_BAR_HEIGHT = 64;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const font = useTextStyle('caption', 'medium');

  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accentText,
    tabBarInactiveTintColor: colors.textSoft,
    tabBarLabelPosition: 'below-icon',
    // Five labels fit 320 points only at a fixed size and without the item's side padding.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { ...font, marginHorizontal: -spacing.xs, maxWidth: sizes.contentWidth },
    tabBarBadgeStyle: {
      fontFamily: font.fontFamily,
      backgroundColor: colors.accent,
      color: colors.onAccent,
    },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingTop: spacing.xs,
      paddingHorizontal: Math.max(0, (width - sizes.contentWidth) / 2),
      borderTopWidth: 1,
      elevation: 0,
    },
  };
}
