import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';
import { useSinglePress, type PressHandler } from '@/hooks/use-single-press';

import { SurfaceContext, useFillName } from './surface';
import { Touchable } from './touchable';

interface CardProps extends Pick<
  ViewProps,
  'children' | 'style' | 'role' | 'aria-label' | 'testID' | 'onLayout'
> {
  /** Defaults to the fill that is distinct from the surface behind the card. */
  fill?: ColorName;
  border?: ColorName;
  /** False removes the padding and gap, and clips a photo to the corners. */
  padded?: boolean;
  onPress?: PressHandler;
}

export function Card({
  fill,
  border,
  padded = true,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const defaultFill = useFillName();
  const { handlePress, isLocked } = useSinglePress(onPress);
  const surface = fill ?? defaultFill;
  const isNested = defaultFill === 'ground';
  const cardStyle = [
    { backgroundColor: colors[surface], borderRadius: isNested ? radius.lg : radius.card },
    padded ? styles.padded : styles.clipped,
    border && { borderWidth: 1, borderColor: colors[border] },
    style,
  ];

  return (
    <SurfaceContext value={surface}>
      {onPress ? (
        <Touchable disabled={isLocked} onPress={handlePress} style={cardStyle} {...viewProps} />
      ) : (
        <View style={cardStyle} {...viewProps} />
      )}
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.lg, gap: spacing.sm },
  clipped: { overflow: 'hidden' },
});
