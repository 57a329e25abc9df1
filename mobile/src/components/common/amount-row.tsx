import { formatRupees } from '@zoji/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Row } from './row';
import { Text } from './text';

interface AmountRowProps {
  label: string;
  /** In paise. */
  amount: number;
  caption?: string;
  /** The larger type of a total. */
  emphasis?: boolean;
  color?: ColorName;
  testID?: string;
}

export function AmountRow({
  label,
  amount,
  caption,
  emphasis = false,
  color,
  testID,
}: AmountRowProps): ReactNode {
  const variant = emphasis ? 'subheading' : 'body';

  return (
    <Row accessible align="flex-start" gap="md" testID={testID}>
      <View style={styles.texts}>
        <Text variant={variant} color={emphasis ? 'text' : 'textSoft'}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSoft">
            {caption}
          </Text>
        ) : null}
      </View>
      <Text variant={variant} weight={emphasis ? 'semibold' : 'medium'} color={color}>
        {formatRupees(amount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
