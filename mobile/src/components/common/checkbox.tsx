import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/spacing';

import { Field } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  description?: string;
  error?: string;
  disabled?: boolean;
}

export function Checkbox({
  label,
  checked,
  onChange,
  description,
  error,
  disabled = false,
}: CheckboxProps): ReactNode {
  const uncheckedColor = error ? 'bad' : 'textSoft';

  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={checked ? 'accentText' : uncheckedColor}
        />
        <View style={styles.texts}>
          <Text color={disabled ? 'textSoft' : 'text'}>{label}</Text>
          {description ? (
            <Text variant="caption" color="textSoft">
              {description}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
});
