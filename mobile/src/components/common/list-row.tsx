import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/spacing';
import { useSinglePress, type PressHandler } from '@/hooks/use-single-press';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A short value at the row's end, such as the current setting. */
  value?: string;
  icon?: IconName | ReactElement;
  /** Replaces the icon tile, for example with a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: PressHandler;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  destructive = false,
  onPress,
}: ListRowProps): ReactNode {
  const { handlePress, isLocked } = useSinglePress(onPress);
  const color = destructive ? 'bad' : 'text';
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={color} />)}
      <View style={styles.texts}>
        <Text weight="medium" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSoft">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="label" color="textSoft" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-right" color="textSoft" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isLocked} onPress={handlePress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.xs,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
