import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Chip } from './chip';
import { Field } from './field';
import type { IconName } from './icon';
import { Row } from './row';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface ChoiceChipsProps<Value> {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** One line that scrolls to the screen's edges, in place of wrapping. */
  scroll?: boolean;
  hint?: string;
  error?: string;
}

export function ChoiceChips<const Value>({
  label,
  hideLabel = false,
  options,
  value,
  onChange,
  scroll = false,
  hint,
  error,
}: ChoiceChipsProps<Value>): ReactNode {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role="radio"
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </Row>
  );

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.scrollContent}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
