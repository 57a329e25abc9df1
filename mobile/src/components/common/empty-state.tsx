import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import type { IconName } from './icon';
import { StateIllustration } from './state-illustration';
import { Text } from './text';

interface EmptyStateProps {
  /** Without it, there is no illustration. */
  icon?: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {icon && <StateIllustration icon={icon} />}
      <View aria-live="polite" style={styles.texts}>
        <Text variant="heading" role="heading" aria-level={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSoft" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxxl,
  },
  texts: { gap: spacing.sm, width: '100%', maxWidth: 340 },
  actions: { gap: spacing.sm, minWidth: 200, maxWidth: '100%' },
});
