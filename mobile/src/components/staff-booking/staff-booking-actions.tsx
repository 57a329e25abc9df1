import { isLiveStatus, isNoShow } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { NoShowSheet } from '@/components/counter/no-show-sheet';
import { useTranslation } from '@/context/language-context';

import { HubCancelSheet } from './hub-cancel-sheet';

export function StaffBookingActions({
  booking,
  now,
}: {
  booking: Booking;
  now: number;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'no_show'>();
  const { id, status } = booking;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <>
      {isLiveStatus(status) && (
        <Card>
          {status !== 'held' && (
            <ListRow
              icon="calendar-edit"
              title={t('counter.booking.change')}
              subtitle={t('counter.booking.changeHint')}
              onPress={() => router.push(`/staff/change/${id}`)}
            />
          )}
          {isNoShow(booking, now) && (
            <ListRow
              destructive
              icon="account-clock-outline"
              title={t('counter.noShow.action')}
              onPress={() => setOpenSheet('no_show')}
            />
          )}
          {status !== 'picked_up' && (
            <ListRow
              destructive
              icon="close-circle-outline"
              title={t('counter.cancel.action')}
              subtitle={t('counter.cancel.actionHint')}
              onPress={() => setOpenSheet('cancel')}
            />
          )}
        </Card>
      )}
      <HubCancelSheet booking={booking} visible={openSheet === 'cancel'} onClose={closeSheet} />
      {openSheet === 'no_show' && <NoShowSheet booking={booking} onClose={closeSheet} />}
    </>
  );
}
