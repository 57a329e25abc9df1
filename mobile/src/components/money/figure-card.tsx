import { formatRupees } from '@zoji/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import type { IconName } from '@/components/common/icon';
import { IconTile } from '@/components/common/icon-tile';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import type { ColorName } from '@/constants/colors';

interface FigureCardProps {
  title: string;
  /** In paise. */
  amount: number;
  /** What the figure counts, in a sentence. */
  definition: string;
  icon: IconName;
  large?: boolean;
  fill?: ColorName;
  testID: string;
  children?: ReactNode;
}

export function FigureCard({
  title,
  amount,
  definition,
  icon,
  large = false,
  children,
  ...cardProps
}: FigureCardProps): ReactNode {
  return (
    <Card {...cardProps}>
      <Row gap="md" align="flex-start">
        <View style={styles.texts}>
          <Text variant="label" weight="medium" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant={large ? 'display' : 'title'}>{formatRupees(amount)}</Text>
        </View>
        <IconTile icon={icon} color="accentText" />
      </Row>
      <Text variant="caption" color="textSoft">
        {definition}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
