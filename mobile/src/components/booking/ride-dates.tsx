import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/common/divider';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

interface HandoverTimeProps {
  label: string;
  at: string;
  align: 'left' | 'right';
}

function HandoverTime({ label, at, align }: HandoverTimeProps): ReactNode {
  const { formatDate, formatTime } = useFormat();

  return (
    <View accessible style={styles.time}>
      <Text variant="caption" color="textSoft" align={align}>
        {label}
      </Text>
      <Text variant="subheading" weight="semibold" align={align}>
        {formatDate(at)}
      </Text>
      <Text align={align}>{formatTime(at)}</Text>
    </View>
  );
}

export function RideDates({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="md">
      <HandoverTime label={t('common.pickup')} at={booking.pickupAt} align="left" />
      <View style={styles.duration}>
        <Row gap="xs">
          <Divider style={styles.line} />
          <Icon
            name={booking.vehicle.type === 'scooter' ? 'moped' : 'motorbike'}
            color="accentText"
          />
          <Divider style={styles.line} />
        </Row>
        <Text variant="caption" color="textSoft" align="center">
          {t('common.days', { count: booking.days })}
        </Text>
      </View>
      <HandoverTime label={t('common.return')} at={booking.returnAt} align="right" />
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 1 },
  duration: { flexGrow: 1 },
  line: { flex: 1 },
});
