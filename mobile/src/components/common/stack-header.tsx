import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { BackButton, type BackButtonProps } from './back-button';
import { Row } from './row';
import { StepProgress, type StepProgressProps } from './step-progress';
import { Text } from './text';

/** The header does not scroll, so larger text would leave little room for the content. */
const MAX_HEADER_FONT_SCALE = 1.4;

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
            <Text
              variant="heading"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="caption"
              color="textSoft"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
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
