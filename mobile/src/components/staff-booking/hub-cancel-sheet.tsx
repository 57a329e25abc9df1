import { zodResolver } from '@hookform/resolvers/zod';
import { formatRupees } from '@zoji/core';
import { type Booking, getFieldErrorCode, noteSchema } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { useStaffCancel } from '@/api-client/counter';
import { Card } from '@/components/common/card';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { FormTextField } from '@/components/common/form-text-field';
import { Text } from '@/components/common/text';
import { showToast } from '@/components/common/toast';
import { getRefusalMessage } from '@/components/counter/refusal-message';
import { useTranslation } from '@/context/language-context';
import { useOfflineReason } from '@/hooks/use-offline-reason';

const cancelFormSchema = z.object({ note: noteSchema.min(1) });

function getRefundRoute({ status, payments }: Booking): 'unpaid' | 'online' | 'atCounter' {
  if (status === 'held') return 'unpaid';
  return payments.some(({ method }) => method !== 'online') ? 'atCounter' : 'online';
}

interface HubCancelSheetProps {
  booking: Booking;
  /** The sheet stays mounted while closed, so that a typed reason is kept. */
  visible: boolean;
  onClose: () => void;
}

export function HubCancelSheet({ booking, visible, onClose }: HubCancelSheetProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const cancel = useStaffCancel(booking.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cancelFormSchema, { error: getFieldErrorCode }),
    defaultValues: { note: '' },
  });
  const refundRoute = getRefundRoute(booking);
  const isUnpaid = refundRoute === 'unpaid';
  const amount = formatRupees(isUnpaid ? 0 : booking.advance);

  function handleCancelled(): void {
    onClose();
    showToast(t('counter.cancel.done'), 'good');
  }

  return (
    <ConfirmSheet
      destructive
      visible={visible}
      title={t('counter.cancel.title')}
      confirmTitle={t(isUnpaid ? 'counter.cancel.confirmUnpaid' : 'counter.cancel.confirm', {
        amount,
      })}
      cancelTitle={t('counter.cancel.keep')}
      loading={cancel.isPending}
      error={cancel.error ? getRefusalMessage(cancel.error, t) : undefined}
      disabledReason={offlineReason}
      onConfirm={handleSubmit(({ note }) =>
        cancel.mutate({ reason: 'hub', note }, { onSuccess: handleCancelled }),
      )}
      onClose={onClose}
    >
      <Card fill="tint">
        <View accessible>
          <Text variant="caption" color="textSoft" align="center">
            {t('counter.cancel.refund')}
          </Text>
          <Text variant="display" align="center">
            {amount}
          </Text>
          <Text variant="caption" color="textSoft" align="center">
            {t(`counter.cancel.${refundRoute}`)}
          </Text>
        </View>
      </Card>
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('counter.cancel.reason')}
        hint={t('counter.cancel.reasonHint')}
      />
    </ConfirmSheet>
  );
}
