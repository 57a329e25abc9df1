import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 6;

interface MessageBubbleProps {
  text: string;
  isOwn: boolean;
  isUnsent: boolean;
}

export function MessageBubble({ text, isOwn, isUnsent }: MessageBubbleProps): ReactNode {
  const { colors, scheme } = useTheme();
  // The dark scheme's ink is near white, which is too bright for a column of bubbles.
  const sentFill = scheme === 'light' ? 'text' : 'line';
  const ownFill = isUnsent ? 'tint' : sentFill;
  const fill = isOwn ? ownFill : 'card';

  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        { backgroundColor: colors[fill] },
      ]}
    >
      <Text selectable color={fill === 'text' ? 'textInverse' : 'text'}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: BUBBLE_RADIUS,
  },
  own: { borderBottomRightRadius: TAIL_RADIUS },
  incoming: { borderBottomLeftRadius: TAIL_RADIUS },
});
