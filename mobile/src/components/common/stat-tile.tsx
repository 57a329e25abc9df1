import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { Card } from './card';
import { Text } from './text';

interface StatTileProps {
  label: string;
  value: string;
  /** Fills the tile with the accent's tint. */
  highlighted?: boolean;
  color?: ColorName;
  testID?: string;
}

/** Tiles share the width of a `<Row wrap align="stretch">`. */
export function StatTile({
  label,
  value,
  highlighted = false,
  color,
  testID,
}: StatTileProps): ReactNode {
  return (
    <Card fill={highlighted ? 'tint' : undefined} style={styles.tile} testID={testID}>
      <View accessible>
        <Text variant="caption" color="textSoft">
          {label}
        </Text>
        <Text variant="heading" color={color}>
          {value}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.md },
});
