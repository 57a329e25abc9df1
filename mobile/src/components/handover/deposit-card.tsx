import { type CounterMethod, formatRupees, parseRupees } from '@zoji/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AmountRow } from '@/components/common/amount-row';
import { Card } from '@/components/common/card';
import { FormTextField } from '@/components/common/form-text-field';
import { MoneyField } from '@/components/common/money-field';
import { PaymentMethodField } from '@/components/counter/payment-method-field';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import type { ReturnValues } from './handover-schemas';
import { useChoiceField } from './use-choice-field';

export function DepositCard({ depositCollected }: { depositCollected: number }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ReturnValues>();
  const methodField = useChoiceField<CounterMethod>('depositReturnMethod');
  const depositReturned = parseRupees(useWatch({ control, name: 'depositReturned' }));
  const depositKept = depositCollected - (depositReturned ?? depositCollected);

  return (
    <Card style={styles.card}>
      <AmountRow
        emphasis
        label={t('counter.return.deposit')}
        caption={t('counter.return.depositCollected')}
        amount={depositCollected}
      />
      <MoneyField
        selectTextOnFocus
        control={control}
        name="depositReturned"

        label={t('counter.return.depositReturned')}
        hint={
          depositKept > 0
            ? t('counter.return.depositKept', { amount: formatRupees(depositKept) })
            : undefined
        }
      />
      {depositReturned !== 0 && (
        <PaymentMethodField label={t('counter.return.depositMethod')} {...methodField} />
      )}
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('counter.return.notes')}
        hint={t('counter.return.notesHint')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
