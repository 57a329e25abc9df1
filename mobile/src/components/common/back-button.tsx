import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useGoBack } from '@/hooks/use-go-back';
import { useSinglePress } from '@/hooks/use-single-press';

import { Icon } from './icon';
import { Touchable } from './touchable';

export interface BackButtonProps {
  /** The destination when there is no history. */
  fallbackHref?: Href;
  /** Replaces the navigation, for a screen with steps of its own. */
  onBack?: () => void;
  /** Draws a disc behind the arrow, for use over a photo. */
  filled?: boolean;
}

export function BackButton({ fallbackHref, onBack, filled = false }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const goBack = useGoBack(fallbackHref);
  const { handlePress, isLocked } = useSinglePress(onBack ?? goBack);
  // By default, Android's back action closes the app on a screen opened by a deep link.
  useAndroidBack(onBack ?? goBack);

  return (
    <Touchable
      aria-label={t('common.back')}
      disabled={isLocked}
      onPress={handlePress}
      style={[styles.button, filled ? { backgroundColor: colors.card } : styles.outdented]}
    >
      <Icon name="chevron-left" size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outdented: { marginLeft: -spacing.md },
});
