import { formatRupees } from '@zoji/core';
import type { PendingRefund } from '@zoji/core/contract';
import { type ReactNode, useState } from 'react';

import { useRetryRefund } from '@/api-client/counter';
import { Button } from '@/components/common/button';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import type { PressHandler } from '@/hooks/use-single-press';
import { getErrorMessage } from '@/utils/error-message';

import { PayoutSheet } from './payout-sheet';
import { getRenterName } from './renter-name';
import { TaskRow } from './task-row';

function RetryRefundButton({ booking, refund }: PendingRefund): ReactNode {
  const { t } = useTranslation();
  const retry = useRetryRefund(booking.id, refund.id);

  async function retryRefund(): Promise<void> {
    try {
      const { payments } = await retry.mutateAsync();
      const isSent = payments.some(({ id, status }) => id === refund.id && status === 'refunded');
      if (isSent) showToast(t('counter.refund.sent'), 'good');
      else showToast(t('counter.refund.stillFailing'), 'bad');
    } catch (error) {
      showToast(getErrorMessage(error, t), 'bad');
    }
  }

  return <Button size="small" variant="outline" title={t('common.retry')} onPress={retryRefund} />;
}

function PayoutButton(props: PendingRefund): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        size="small"
        variant="outline"
        title={t('counter.refund.payOut')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PayoutSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface PendingRefundRowProps extends PendingRefund {
  onPress?: PressHandler;
}

export function PendingRefundRow({ booking, refund, onPress }: PendingRefundRowProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = refund.method === 'online';
  const ActionButton = isOnline ? RetryRefundButton : PayoutButton;
  return (
    <TaskRow
      icon="cash-refund"
      title={t(isOnline ? 'counter.alerts.refundFailing' : 'counter.alerts.payoutDue', {
        amount: formatRupees(refund.amount),
      })}
      subtitle={getRenterName(booking, t)}
      onPress={onPress}
    >
      <ActionButton booking={booking} refund={refund} />
    </TaskRow>
  );
}
