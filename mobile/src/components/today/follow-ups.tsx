import type { Booking, HubDay, LapsingPaper } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { IconTile } from '@/components/common/icon-tile';
import { ListRow } from '@/components/common/list-row';
import { SectionTitle } from '@/components/common/section-title';
import { NoShowSheet } from '@/components/counter/no-show-sheet';
import { PendingRefundRow } from '@/components/counter/pending-refund-row';
import { getRenterName } from '@/components/counter/renter-name';
import { TaskRow } from '@/components/counter/task-row';
import { useOpenStaffBooking } from '@/components/counter/use-open-staff-booking';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { preventWrap } from '@/utils/prevent-wrap';

function NoShowRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openStaffBooking = useOpenStaffBooking();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <TaskRow
      icon="account-clock-outline"
      title={t('counter.alerts.noShow', { name: getRenterName(booking, t) })}
      subtitle={`${booking.vehicle.model} · ${formatDate(booking.pickupAt)}`}
      onPress={() => openStaffBooking(booking)}
    >
      <Button
        size="small"
        variant="outline"
        title={t('counter.alerts.release')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NoShowSheet booking={booking} onClose={() => setIsSheetOpen(false)} />}
    </TaskRow>
  );
}

function LapsingPaperRow({ expiry, today }: { expiry: LapsingPaper; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const router = useRouter();
  const hasLapsed = expiry.expiresOn < today;
  return (
    <ListRow
      leading={<IconTile icon="file-clock-outline" color={hasLapsed ? 'bad' : 'accentText'} />}
      title={t(hasLapsed ? 'counter.alerts.paperExpired' : 'counter.alerts.paperExpires', {
        paper: t(`counter.paper.${expiry.paper}`),
        date: formatShortDate(expiry.expiresOn),
      })}
      subtitle={`${expiry.model} · ${preventWrap(expiry.plate)}`}
      onPress={() => router.push(`/staff/vehicle/${expiry.vehicleId}`)}
    />
  );
}

export function FollowUps({ day }: { day: HubDay }): ReactNode {
  const { t } = useTranslation();
  const openStaffBooking = useOpenStaffBooking();
  const refunds = [...day.failingRefunds, ...day.duePayouts];
  if (refunds.length + day.noShows.length + day.lapsingPapers.length === 0) return null;

  return (
    <Card testID="follow-ups" style={styles.card}>
      <SectionTitle title={t('counter.today.followUp')} />
      {refunds.map(({ booking, refund }) => (
        <PendingRefundRow
          key={refund.id}
          booking={booking}
          refund={refund}
          onPress={() => openStaffBooking(booking)}
        />
      ))}
      {day.noShows.map((booking) => (
        <NoShowRow key={booking.id} booking={booking} />
      ))}
      {day.lapsingPapers.map((expiry) => (
        <LapsingPaperRow
          key={`${expiry.vehicleId}:${expiry.paper}`}
          expiry={expiry}
          today={day.date}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
