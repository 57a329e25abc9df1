import { useMutation } from '@tanstack/react-query';
import { formatRupees } from '@zoji/core';
import { useState, type ReactNode } from 'react';

import { Badge } from '@/components/common/badge';
import { Banner } from '@/components/common/banner';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Button } from '@/components/common/button';
import { Field } from '@/components/common/field';
import { Row } from '@/components/common/row';
import { SegmentedControl } from '@/components/common/segmented-control';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import type { PaymentResult } from '@/services/payment-gateway';

import { settleOrder } from './control-client';
import { useMessages } from './messages';
import { PaymentMethodPicker } from './payment-method-picker';
import type { OpenPayment } from './test-payment-gateway';

const RESULTS: PaymentResult[] = ['paid', 'failed', 'unknown'];

export function TestPaymentSheet({ order, onFinish }: OpenPayment): ReactNode {
  const { t } = useTranslation();
  const messages = useMessages();
  const [result, setResult] = useState<PaymentResult>('paid');
  const payment = useMutation({
    mutationFn: (chosenResult: PaymentResult) => settleOrder(order.orderId, chosenResult),
    onSuccess: (_reply, chosenResult) => onFinish(chosenResult),
  });
  const amount = formatRupees(order.amount);

  const footer = (
    <>
      {payment.isError && <Banner tone="bad" message={t('errors.api.network')} />}
      <Button
        icon="lock-outline"
        title={t('payment.pay', { amount })}
        loading={payment.isPending}
        onPress={() => payment.mutate(result)}
      />
    </>
  );

  return (
    <BottomSheet
      visible
      title={messages.title}
      footer={footer}
      // A request that was sent may have reached the provider, even if no response arrived.
      onClose={() => onFinish(payment.isIdle ? 'failed' : 'unknown')}
    >
      <Badge tone="warn" icon="flask-outline" label={messages.testMode} />
      <Row accessible wrap justify="space-between">
        <Text color="textSoft">{messages.advance}</Text>
        <Text variant="display">{amount}</Text>
      </Row>
      <PaymentMethodPicker />
      <Field label={messages.result} hint={messages.resultHints[result]}>
        <SegmentedControl
          label={messages.result}
          options={RESULTS.map((value) => ({ value, label: messages.results[value] }))}
          value={result}
          onChange={setResult}
        />
      </Field>
    </BottomSheet>
  );
}
