import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/common/text';
import { sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useTextStyle } from '@/hooks/use-text-style';

interface MessageInputProps extends Pick<TextInputProps, 'value' | 'onChangeText' | 'readOnly'> {
  error?: string;
}

/** Starts as one line and grows with its text, unlike the fixed box of a multi-line `TextField`. */
export function MessageInput({ error, ...inputProps }: MessageInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentText : colors.line;

  return (
    <TextInput
      multiline
      aria-label={t('support.chat.message')}
      aria-invalid={Boolean(error)}
      accessibilityHint={error}
      placeholder={t(inputProps.readOnly ? 'support.chat.closed' : 'support.chat.placeholder')}
      placeholderTextColor={colors.textSoft}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text, backgroundColor: colors.ground },
        { borderColor: error ? colors.bad : validBorderColor },
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    // iOS gives a multi-line input a top padding of its own unless `paddingTop` is set.
    paddingTop: 14,
    paddingBottom: spacing.md,
    borderWidth: 1.5,
    borderRadius: sizes.control / 2,
    textAlignVertical: 'top',
    // The border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
    // Makes a browser's textarea grow as a native input does.
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
});
