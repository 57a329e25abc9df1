import { toHubDate } from '@zoji/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';
import { useFormat } from '@/hooks/use-format';

export function DaySeparator({ date, now }: { date: string; now: number }): ReactNode {
  const { colors } = useTheme();
  const { formatRelativeDate, formatDateWithYear } = useFormat();
  const isThisYear = date.slice(0, 4) === toHubDate(now).slice(0, 4);
  const lineStyle = [styles.line, { backgroundColor: colors.line }];

  return (
    <Row gap="md" style={styles.separator}>
      <View style={lineStyle} />
      <Text variant="caption" weight="medium" color="textSoft" role="heading" aria-level={2}>
        {isThisYear ? formatRelativeDate(date, now) : formatDateWithYear(date)}
      </Text>
      <View style={lineStyle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  separator: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  line: { flex: 1, height: 1 },
});
