import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/spacing';

const MIN_COLUMNS_WIDTH = 1000;

export function useHasColumns(): boolean {
  return useWindowDimensions().width >= MIN_COLUMNS_WIDTH;
}

/** Two equal columns on a laptop. On a phone, `end` follows `start`. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }): ReactNode {
  const hasColumns = useHasColumns();
  const columnStyle = [styles.stack, hasColumns && styles.column];
  return (
    <View style={[styles.stack, hasColumns && styles.row]}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
