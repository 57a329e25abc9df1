import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/card';
import type { IconName } from '@/components/common/icon';
import { IconTile } from '@/components/common/icon-tile';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';

interface InfoCardProps {
  icon: IconName;
  title: string;
  text: string;
}

export function InfoCard({ icon, title, text }: InfoCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} color="accentText" />
        <Text variant="subheading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text selectable color="textSoft">
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
