import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { Skeleton } from '@/components/common/skeleton';
import { spacing } from '@/constants/spacing';

const ROW_COUNT = 5;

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
  lines: { flex: 1, gap: spacing.sm },
});
