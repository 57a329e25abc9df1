import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { Icon, type IconName } from './icon';
import { Row } from './row';
import { Text } from './text';

const MAX_TITLE_SCALE = 1.4;

interface TabHeaderProps {
  title: string;
  /** A short line above the title. */
  eyebrow?: string;
  eyebrowIcon?: IconName;
  trailing?: ReactNode;
}

export function TabHeader({ title, eyebrow, eyebrowIcon, trailing }: TabHeaderProps): ReactNode {
  return (
    <Row align="flex-end" style={styles.header}>
      <View style={styles.fill}>
        {eyebrow ? (
          <Row gap="xs">
            {eyebrowIcon && <Icon name={eyebrowIcon} size={15} color="accentText" />}
            <Text variant="caption" color="textSoft" numberOfLines={2} style={styles.fill}>
              {eyebrow}
            </Text>
          </Row>
        ) : null}
        <Text variant="display" role="heading" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </Text>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  fill: { flex: 1 },
});
