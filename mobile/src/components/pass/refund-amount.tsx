import { formatRupees } from '@zoji/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/card';
import { Text } from '@/components/common/text';
import { tones, type Tone } from '@/constants/colors';

interface RefundAmountProps {
  label: string;
  amount: number;
  caption: string;
  tone: Tone;
}

export function RefundAmount({ label, amount, caption, tone }: RefundAmountProps): ReactNode {
  return (
    <Card fill={tones[tone].background}>
      <View accessible testID="refund-amount">
        <Text variant="label" weight="medium" color={tones[tone].foreground} align="center">
          {label}
        </Text>
        <Text variant="display" align="center">
          {formatRupees(amount)}
        </Text>
        <Text variant="caption" color="textSoft" align="center">
          {caption}
        </Text>
      </View>
    </Card>
  );
}
