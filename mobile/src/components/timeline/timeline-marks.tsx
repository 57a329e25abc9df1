import type { RideState } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/common/icon';
import { Text } from '@/components/common/text';
import type { ColorName } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

import { MAX_TIMELINE_FONT_SCALE } from './use-timeline-grid';

export type BarKind = RideState | 'block';

interface BarAppearance {
  icon: IconName;
  fill: ColorName;
  content: ColorName;
  borderStyle?: 'solid' | 'dashed';
}

const APPEARANCES: Record<BarKind, BarAppearance> = {
  confirmed: { icon: 'check-circle-outline', fill: 'accent', content: 'onAccent' },
  picked_up: { icon: 'motorbike', fill: 'text', content: 'textInverse' },
  overdue: { icon: 'alert', fill: 'bad', content: 'textInverse' },
  held: { icon: 'timer-sand', fill: 'tint', content: 'accentText', borderStyle: 'dashed' },
  returned: { icon: 'flag-checkered', fill: 'goodTint', content: 'good' },
  block: { icon: 'wrench', fill: 'ground', content: 'textSoft', borderStyle: 'solid' },
};

const ICON_SIZE = 15;
const MIN_LABELLED_WIDTH = 64;
const HATCH = { height: 14, pitch: 6 };

interface BarProps {
  kind: BarKind;
  width: number;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Each kind has its own icon, so that none depends on colour. */
export function Bar({ kind, width, label, style }: BarProps): ReactNode {
  const { colors } = useTheme();
  const { icon, fill, content, borderStyle } = APPEARANCES[kind];
  const isLabelled = width >= MIN_LABELLED_WIDTH;

  return (
    <View
      style={[
        styles.bar,
        isLabelled && styles.labelledBar,
        { width, backgroundColor: colors[fill] },
        borderStyle && { borderWidth: 1, borderStyle, borderColor: colors[content] },
        style,
      ]}
    >
      <Icon name={icon} size={ICON_SIZE} color={content} />
      {isLabelled && (
        <Text
          variant="caption"
          weight="medium"
          color={content}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

/** The hatched band that follows a ride. */
export function BufferMark({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  const { height, pitch } = HATCH;
  const strokes = Array.from(
    { length: Math.ceil((width + height) / pitch) },
    (_, index) => `M${index * pitch} 0l-${height} ${height}`,
  );
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={strokes.join('')} stroke={colors.textSoft} strokeOpacity={0.7} strokeWidth={1.25} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.md,
  },
  labelledBar: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
  label: { flex: 1 },
});
