import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';
import { useTextStyle } from '@/hooks/use-text-style';

import { Field } from './field';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { useFillColor } from './surface';
import { MAX_FONT_SCALE, Text } from './text';

const BORDER_WIDTH = 1.5;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** Fixed text before the value, such as "+91" or "₹". */
  prefix?: string;
  /** Fixed text after the value, such as "km". */
  suffix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  icon,
  prefix,
  suffix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const backgroundColor = useFillColor();
  // A line height would push single-line text off centre on iOS.
  const { fontFamily, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentText : colors.line;

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error} style={style}>
      <Row
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          Boolean(trailing) && styles.boxWithTrailing,
          { backgroundColor, borderColor: error ? colors.bad : validBorderColor },
        ]}
      >
        {icon && <Icon name={icon} />}
        {prefix ? <Text weight="medium">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSoft}
          selectionColor={colors.accent}
          // iOS lifts a multi-line input above the keyboard only if it grows instead of scrolling.
          scrollEnabled={!inputProps.multiline}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { fontFamily, fontSize, color: colors.text },
          ]}
          {...inputProps}
        />
        {suffix ? <Text color="textSoft">{suffix}</Text> : null}
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: BORDER_WIDTH, borderRadius: radius.pill, paddingHorizontal: spacing.lg },
  multilineBox: { borderRadius: radius.card },
  boxWithTrailing: { paddingRight: spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * BORDER_WIDTH,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    // The box's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
