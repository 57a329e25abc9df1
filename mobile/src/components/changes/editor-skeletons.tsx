import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { Skeleton } from '@/components/common/skeleton';
import { spacing } from '@/constants/spacing';

const ROW_COUNT = 5;
const COLUMN_COUNT = 7;

export function CalendarSkeleton(): ReactNode {
  return (
    <Card style={styles.calendar}>
      <Row justify="center">
        <Skeleton width={120} height={20} />
      </Row>
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <Row key={rowIndex} gap="xs" justify="space-between">
          {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
            <Skeleton key={columnIndex} width={32} height={32} radius="pill" />
          ))}
        </Row>
      ))}
    </Card>
  );
}

export function RowsSkeleton(): ReactNode {
  return Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
    <Card key={rowIndex}>
      <Row gap="md">
        <Skeleton width={88} height={56} radius="md" />
        <View style={styles.lines}>
          <Skeleton width="60%" />
          <Skeleton width="85%" height={12} />
        </View>
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
