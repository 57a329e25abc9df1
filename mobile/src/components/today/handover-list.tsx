import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import { getCompletedAt, HandoverCard, type HandoverKind } from './handover-card';

interface HandoverListProps {
  kind: HandoverKind;
  bookings: Booking[];
  now: number;
}

export function HandoverList({ kind, bookings, now }: HandoverListProps): ReactNode {
  const { t } = useTranslation();
  const doneCount = bookings.filter((booking) => getCompletedAt(booking, kind) !== null).length;
  const progress = (
    <Text variant="caption" color="textSoft">
      {t('counter.today.progress', { done: doneCount, total: bookings.length })}
    </Text>
  );

  return (
    <View testID={kind} style={styles.list}>
      <SectionTitle title={t(`counter.today.${kind}`)} trailing={doneCount > 0 && progress} />
      {bookings.map((booking) => (
        <HandoverCard key={booking.id} kind={kind} booking={booking} now={now} />
      ))}
      {bookings.length === 0 && (
        <Banner
          icon="calendar-blank-outline"
          message={t(kind === 'pickups' ? 'counter.today.noPickups' : 'counter.today.noReturns')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
