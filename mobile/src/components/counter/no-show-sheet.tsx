import { formatRupees } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useStaffCancel } from '@/api-client/counter';
import { Card } from '@/components/common/card';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { CallRenterButton } from './call-renter-button';
import { getRefusalMessage } from './refusal-message';
import { StaffBookingRow } from './staff-booking-row';

interface NoShowSheetProps {
  booking: Booking;
  onClose: () => void;
}

export function NoShowSheet({ booking, onClose }: NoShowSheetProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const release = useStaffCancel(booking.id);

  function handleReleased(): void {
    onClose();
    showToast(t('counter.noShow.done'), 'good');
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('counter.noShow.title')}
      message={t('counter.noShow.message', {
        model: booking.vehicle.model,
        amount: formatRupees(booking.advance),
      })}
      confirmTitle={t('counter.noShow.confirm')}
      cancelTitle={t('counter.cancel.keep')}
      loading={release.isPending}
      error={release.error ? getRefusalMessage(release.error, t) : undefined}
      disabledReason={offlineReason}
      onConfirm={() => release.mutate({ reason: 'no_show' }, { onSuccess: handleReleased })}
      onClose={onClose}
    >
      <Card>
        <StaffBookingRow booking={booking} trailing={<CallRenterButton booking={booking} />} />
      </Card>
    </ConfirmSheet>
  );
}
