import type { Quote, Vehicle } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/badge';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { IconButton } from '@/components/common/icon-button';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { openCalendar } from '@/components/draft/open-calendar';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

interface HandoverProps {
  label: string;
  instant: string;
  align: 'left' | 'right';
}

function Handover({ label, instant, align }: HandoverProps): ReactNode {
  const { formatDate, formatTime } = useFormat();

  return (
    <View accessible style={styles.handover}>
      <Text weight="medium" align={align}>
        {formatDate(instant)}
      </Text>
      <Text variant="caption" color="textSoft" align={align}>
        {label} {formatTime(instant)}
      </Text>
    </View>
  );
}

export function TripSummary({ vehicle, quote }: { vehicle: Vehicle; quote: Quote }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card testID="trip-summary" style={styles.card}>
      <VehicleRow
        vehicle={vehicle}
        subtitle={vehicle.plate}
        trailing={
          <IconButton
            icon="calendar-edit"
            variant="outline"
            color="accentText"
            label={t('quote.changeDates')}
            onPress={() => openCalendar(quote)}
          />
        }
      />
      <Divider />
      <Row>
        <Handover label={t('common.pickup')} instant={quote.pickupAt} align="left" />
        <Badge label={t('common.days', { count: quote.days })} />
        <Handover label={t('common.return')} instant={quote.returnAt} align="right" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  handover: { flex: 1 },
});
