import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { BackButton, type BackButtonProps } from './back-button';
import { Row } from './row';
import { StepProgress, type StepProgressProps } from './step-progress';
import { Text } from './text';

interface StackHeaderProps extends Omit<BackButtonProps, 'filled'> {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  step?: StepProgressProps;
}

export function StackHeader({
  title,
  subtitle,
  trailing,
  step,
  ...backButtonProps
}: StackHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Row gap="xs">
        <BackButton {...backButtonProps} />
        <View style={styles.titles}>
          {title ? (
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" color="textSoft" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </Row>
      {step && <StepProgress {...step} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  titles: { flex: 1 },
});
