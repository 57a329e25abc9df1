import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

import { useFillColor } from './surface';
import { Text } from './text';
import { Touchable } from './touchable';

/** Scaled with the text size, so that segments wrap onto a new line before a word breaks. */
const MIN_SEGMENT_WIDTH = 68;

interface SegmentedControlProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = useFillColor();
  const flexBasis = MIN_SEGMENT_WIDTH * useWindowDimensions().fontScale;

  return (
    <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }, isSelected && { backgroundColor: colors.text }]}
          >
            <Text
              variant="label"
              weight="medium"
              align="center"
              color={isSelected ? 'textInverse' : 'textSoft'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: sizes.control / 2,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
