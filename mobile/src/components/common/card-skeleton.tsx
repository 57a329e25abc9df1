import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Card } from './card';
import { Row } from './row';
import { Skeleton } from './skeleton';

interface CardSkeletonProps {
  /** The number of label and value pairs. */
  lineCount: number;
  /** Placeholders above the lines, such as that of a photo. */
  children?: ReactNode;
}

export function CardSkeleton({ lineCount, children }: CardSkeletonProps): ReactNode {
  return (
    <Card style={styles.card}>
      {children}
      {Array.from({ length: lineCount }, (_, index) => (
        <Row key={index} justify="space-between">
          <Skeleton width={index % 2 === 0 ? '55%' : '40%'} />
          <Skeleton width="20%" />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
});
