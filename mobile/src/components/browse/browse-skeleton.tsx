import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { Skeleton } from '@/components/common/skeleton';
import { PHOTO_ASPECT_RATIO } from '@/components/vehicle/vehicle-photo';
import { spacing } from '@/constants/spacing';

const ROW_COUNT = 2;

export function BrowseSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  return Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
    <Row key={rowIndex} gap="md">
      {Array.from({ length: columnCount }, (_column, columnIndex) => (
        <Card key={columnIndex} padded={false} style={styles.card}>
          <Skeleton aspectRatio={PHOTO_ASPECT_RATIO} />
          <View style={styles.body}>
            <Row justify="space-between">
              <Skeleton width="45%" height={20} />
              <Skeleton width="25%" height={20} />
            </Row>
            <Skeleton width="60%" height={14} />
          </View>
        </Card>
      ))}
    </Row>
  ));
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  body: { gap: spacing.sm, padding: spacing.lg },
});
