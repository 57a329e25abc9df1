import { formatRupees } from '@zoji/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Icon, type IconName } from '@/components/common/icon';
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
      <View>
        <Row>
          <Text weight="medium" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <Icon name={icon} size={24} color="accentText" />
        </Row>
        <Text variant={large ? 'display' : 'title'} numberOfLines={1} adjustsFontSizeToFit>
          {formatRupees(amount)}
        </Text>
      </View>
      <Text variant="caption" color="textSoft">
        {definition}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
