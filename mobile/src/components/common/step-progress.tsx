import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

import { Row } from './row';

export interface StepProgressProps {
  /** Counted from 1. */
  current: number;
  total: number;
}

export function StepProgress({ current, total }: StepProgressProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('common.step', { current, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      gap="xs"
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < current ? colors.accent : colors.line },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: radius.pill },
});
