import type { ReactNode } from 'react';

import type { IconName } from '@/components/common/icon';
import { IconTile } from '@/components/common/icon-tile';
import { ListRow } from '@/components/common/list-row';
import { Row } from '@/components/common/row';
import { WrapItem } from '@/components/common/wrap-item';
import type { ColorName } from '@/constants/colors';
import type { PressHandler } from '@/hooks/use-single-press';

interface TaskRowProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  subtitle?: string;
  onPress?: PressHandler;
  /** The button that resolves the task. It wraps below the text when space is short. */
  children: ReactNode;
}

export function TaskRow({
  icon,
  color = 'accentText',
  children,
  ...rowProps
}: TaskRowProps): ReactNode {
  return (
    <Row wrap justify="flex-end" testID="task">
      <WrapItem minWidth={200}>
        <ListRow leading={<IconTile icon={icon} color={color} />} trailing={false} {...rowProps} />
      </WrapItem>
      {children}
    </Row>
  );
}
