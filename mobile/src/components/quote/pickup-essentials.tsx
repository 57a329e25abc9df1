import { formatRupees } from '@zoji/core';
import type { Quote } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';

export function PickupEssentials({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <Text weight="medium" role="heading" aria-level={2}>
        {t('quote.bring.title')}
      </Text>
      <ListRow
        icon="card-account-details-outline"
        title={t('quote.bring.documents')}
        subtitle={t('quote.bring.documentsDetail')}
      />
      <ListRow
        icon="wallet-outline"
        title={t('quote.bring.money', { amount: formatRupees(quote.balance + quote.deposit) })}
        subtitle={t('quote.bring.moneyDetail')}
      />
    </Card>
  );
}
