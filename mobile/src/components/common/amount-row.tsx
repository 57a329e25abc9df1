import { formatRupees } from '@zoji/core';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';

import { Row } from './row';
import { Text } from './text';
import { WrapItem } from './wrap-item';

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
    <Row accessible wrap align="flex-start" justify="flex-end" gap="md" testID={testID}>
      <WrapItem minWidth={80}>
        <Text variant={variant} color={emphasis ? 'text' : 'textSoft'}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSoft">
            {caption}
          </Text>
        ) : null}
      </WrapItem>
      <Text variant={variant} weight={emphasis ? 'semibold' : 'medium'} color={color}>
        {formatRupees(amount)}
      </Text>
    </Row>
  );
}
