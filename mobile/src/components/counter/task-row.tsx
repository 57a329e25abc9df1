import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/icon';
import { IconTile } from '@/components/common/icon-tile';
import { ListRow } from '@/components/common/list-row';
import { Row } from '@/components/common/row';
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
      <View style={styles.description}>
        <ListRow leading={<IconTile icon={icon} color={color} />} trailing={false} {...rowProps} />
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexBasis: 200 },
});
