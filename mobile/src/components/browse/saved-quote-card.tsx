import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useVehicles } from '@/api-client/vehicles';
import { Card } from '@/components/common/card';
import { IconButton } from '@/components/common/icon-button';
import { VehicleRow } from '@/components/vehicle/vehicle-row';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useIsCompact } from '@/hooks/use-is-compact';
import { discardDraftTrip, useDraft } from '@/services/draft-store';

/** Offers the draft trip, unless its vehicle has been retired. */
export function SavedQuoteCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const separator = useIsCompact() ? '\n' : ' · ';
  // Without the gear, so that a stepper tap does not render this card under the stack.
  const trip = useDraft(useShallow((draft) => draft.trip && { ...draft.trip, gear: undefined }));
  const vehicle = useVehicles().data?.find(({ id }) => id === trip?.vehicleId);
  if (!trip || !vehicle) return null;

  return (
    <Card fill="tint" style={styles.card}>
      <View style={styles.row}>
        <VehicleRow
          vehicle={vehicle}
          title={t('browse.savedQuote.resume')}
          subtitle={[vehicle.model, formatDateRange(trip.pickupAt, trip.returnAt)].join(separator)}
          trailing={false}
          onPress={() => router.push('/booking/quote')}
        />
      </View>
      <IconButton
        icon="close"
        color="textSoft"
        label={t('browse.savedQuote.discard')}
        onPress={discardDraftTrip}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  row: { flex: 1 },
});
