import { formatRupees } from '@zoji/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useQuote } from '@/api-client/quotes';
import { useVehicle } from '@/api-client/vehicles';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { ListRow } from '@/components/common/list-row';
import { VehiclePhoto } from '@/components/vehicle/vehicle-photo';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useDraft } from '@/services/draft-store';

export function SavedQuoteCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const separator = useIsCompact() ? '\n' : ' · ';
  const trip = useDraft((draft) => draft.trip) ?? undefined;
  const vehicle = useVehicle(trip?.vehicleId).data;
  const quote = useQuote(trip).data;

  if (!trip || !vehicle) return null;
  const details = [
    formatDateRange(trip.pickupAt, trip.returnAt),
    quote && formatRupees(quote.total),
  ];
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<VehiclePhoto vehicle={vehicle} size="thumb" style={styles.photo} />}
        title={t('auth.quoteSaved')}
        subtitle={vehicle.model + separator + details.filter(Boolean).join(' · ')}
        trailing={<Icon name="check-circle" color="good" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingRight: spacing.md },
  photo: { width: 80, borderRadius: radius.lg },
});
