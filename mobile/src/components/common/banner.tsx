import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { tones, type Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';
import { useVoiceOverAlert } from '@/hooks/use-voice-over-alert';

import { Icon, TONE_ICONS, type IconName } from './icon';
import { Row } from './row';
import { SurfaceContext, useFillName } from './surface';
import { Text } from './text';
import { WrapItem } from './wrap-item';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A control beside the text. */
  trailing?: ReactNode;
  /** Content below the text. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  trailing,
  children,
  style,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const defaultFill = useFillName();
  const surface = tone === 'info' ? defaultFill : tones[tone].background;
  useVoiceOverAlert(tone === 'bad' ? (title ?? message) : undefined);

  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[surface] }, style]}
    >
      <SurfaceContext value={surface}>
        <Row wrap gap="md" justify="flex-end">
          <WrapItem minWidth={184}>
            <Row gap="md">
              <Icon name={icon ?? TONE_ICONS[tone]} color={tones[tone].foreground} />
              <View style={styles.texts}>
                {title ? <Text weight="medium">{title}</Text> : null}
                <Text variant="label" color={title ? 'textSoft' : 'text'}>
                  {message}
                </Text>
              </View>
            </Row>
          </WrapItem>
          {trailing}
        </Row>
        {children}
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
  },
  texts: { flex: 1 },
});
