import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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

const styles = StyleSheet.create({
  calendar: { gap: spacing.lg },
});
