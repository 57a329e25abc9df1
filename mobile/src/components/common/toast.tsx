import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { tones, type Tone } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

import { Icon, TONE_ICONS } from './icon';
import { Row } from './row';
import { Text } from './text';

/** A toast is drawn below an open sheet. Report an error inside a sheet with a Banner. */
export function showToast(message: string, tone: Tone = 'good'): void {
  Toast.show({ type: 'themed', props: { message, tone } satisfies ToastBodyProps });
  AccessibilityInfo.announceForAccessibility(message);
}

interface ToastBodyProps {
  message: string;
  tone: Tone;
}

function ToastBody({ message, tone }: ToastBodyProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Row
      role="alert"
      gap="md"
      style={[styles.toast, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      <Icon name={TONE_ICONS[tone]} color={tones[tone].foreground} />
      <Text variant="label" weight="medium" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, starting with an empty one of type "success".
  // Rendering nothing keeps both out of the focus order.
  success: () => null,
  themed: ({ isVisible, props }: ToastConfigParams<ToastBodyProps>) =>
    isVisible && <ToastBody {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.md} />;
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.control,
    maxWidth: 420,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: '0 8px 24px rgba(10, 20, 28, 0.18)',
  },
  message: { flexShrink: 1 },
});
