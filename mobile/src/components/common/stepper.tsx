import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  /** What is counted. The buttons are named "Add <label>" and "Remove <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  /** Shows only the plus button while `value` is 0. */
  collapsible?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max,
  collapsible = false,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCollapsed = collapsible && value === 0;

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.stepper, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      {!isCollapsed && (
        <>
          <IconButton
            icon="minus"
            label={t('common.stepper.decrease', { name: label })}
            disabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text weight="semibold" align="center" aria-live="polite" style={styles.value}>
            {value}
          </Text>
        </>
      )}
      <IconButton
        icon="plus"
        label={t('common.stepper.increase', { name: label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  value: { minWidth: spacing.lg },
});
