import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Row } from './row';
import { Text } from './text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactNode {
  return (
    <Row style={styles.row}>
      <Text variant="subheading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  title: { flex: 1 },
});
