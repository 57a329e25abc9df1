import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/spacing';
import { useVoiceOverAlert } from '@/hooks/use-voice-over-alert';

import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';

interface FieldProps {
  children: ReactNode;
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control and the hint or error below it. */
export function Field({ children, label, hint, error, style }: FieldProps): ReactNode {
  useVoiceOverAlert(error);

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="label" weight="medium" style={styles.inset}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap="xs" style={styles.inset}>
          <Icon name="alert-circle" size={15} color="bad" />
          <Text variant="caption" color="bad" style={styles.message}>
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSoft" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
