import type { PackingLine } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { GearIcon } from '@/components/art/gear-icon';
import { ListRow } from '@/components/common/list-row';
import { Text } from '@/components/common/text';
import { useTheme } from '@/context/theme-context';

interface GearLineRowProps {
  line: PackingLine;
  subtitle?: string;
  destructive?: boolean;
  /** Replaces the quantity. */
  trailing?: ReactNode;
}

export function GearLineRow({ line, trailing, ...rowProps }: GearLineRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      icon={<GearIcon icon={line.icon} size={28} color={colors.text} />}
      title={line.name}
      {...rowProps}
      trailing={trailing ?? <Text variant="subheading">× {line.qty}</Text>}
    />
  );
}
