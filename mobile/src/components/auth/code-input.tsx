import { normalizeDigits, SIGN_IN_CODE_LENGTH } from '@zoji/core';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { CodeField, type RenderCellOptions } from 'react-native-confirmation-code-field';

import { Field } from '@/components/common/field';
import { Text } from '@/components/common/text';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

const WHOLE_CODE = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);
/** One SMS. The library's default would truncate a pasted message before its code is extracted. */
const MAX_PASTE_LENGTH = 160;

/** Accepts typed digits, a spaced code or a whole pasted message. */
function extractCode(text: string): string {
  const normalized = normalizeDigits(text);
  return (
    WHOLE_CODE.exec(normalized)?.[0] ?? normalized.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}

interface CodeInputProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
  onBlur: () => void;
  ref: Ref<TextInput>;
}

export function CodeInput({ error, onChange, ...inputProps }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();

  function renderCell({ index, symbol, isFocused }: RenderCellOptions): ReactNode {
    const idleColor = error ? colors.bad : colors.line;
    const borderColor = isFocused ? colors.accentText : idleColor;
    const backgroundColor = isFocused ? colors.tint : colors.card;
    return (
      <View key={index} aria-hidden style={[styles.cell, { backgroundColor, borderColor }]}>
        <Text variant="title">{symbol}</Text>
      </View>
    );
  }

  return (
    <Field error={error}>
      <CodeField
        {...inputProps}
        autoFocus
        aria-label={t('auth.code.label')}
        aria-invalid={Boolean(error)}
        cellCount={SIGN_IN_CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        // The paste menu does not open on an empty input whose caret is hidden.
        caretHidden={inputProps.value !== ''}
        inputMode="numeric"
        textContentType="oneTimeCode"
        keyboardAppearance={scheme}
        onChangeText={(text) => onChange(extractCode(text))}
        renderCell={renderCell}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm, maxWidth: 400, marginBottom: spacing.xs },
  // The cells draw the digits, which would otherwise also show faintly in the input above them.
  input: { color: 'transparent' },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.lg,
  },
});
