import { formatRupees } from '@zoji/core';
import type { PendingRefund } from '@zoji/core/contract';
import { type ReactNode, useState } from 'react';

import { ApiError } from '@/api-client/api-error';
import { useRecordPayout } from '@/api-client/counter';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Text } from '@/components/common/text';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useOfflineReason } from '@/hooks/use-offline-reason';

import { PaymentMethodField } from './payment-method-field';
import { getRefusalMessage } from './refusal-message';
import { getRenterName } from './renter-name';

interface PayoutSheetProps extends PendingRefund {
  onClose: () => void;
}

export function PayoutSheet({ booking, refund, onClose }: PayoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const payout = useRecordPayout(booking.id, refund.id);
  const [method, setMethod] = useState(refund.method === 'online' ? 'cash' : refund.method);

  function handleRecorded(): void {
    onClose();
    showToast(t('counter.refund.payoutDone'), 'good');
  }

  // The refetch that follows this refusal unmounts the sheet, and its error banner with it.
  function handleError({ code }: ApiError): void {
    if (code === 'wrong_status') showToast(t('counter.refund.payoutRepeated'), 'bad');
  }

  return (
    <ConfirmSheet
      visible
      title={t('counter.refund.payoutTitle', { amount: formatRupees(refund.amount) })}
      confirmTitle={t('counter.refund.payoutConfirm')}
      loading={payout.isPending}
      error={payout.error ? getRefusalMessage(payout.error, t) : undefined}
      disabledReason={offlineReason}
      onConfirm={() => payout.mutate(method, { onSuccess: handleRecorded, onError: handleError })}
      onClose={onClose}
    >
      <Text color="textSoft">
        {t('counter.refund.payoutMessage', { name: getRenterName(booking, t) })}
      </Text>
      <PaymentMethodField
        label={t('counter.refund.payoutMethod')}
        value={method}
        onChange={setMethod}
      />
    </ConfirmSheet>
  );
}
