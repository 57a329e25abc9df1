import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/spacing';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}: RowProps): ReactNode {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };

  return <View style={[layout, style]} {...viewProps} />;
}
