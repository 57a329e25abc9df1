import type { CounterRecord, GearItem } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useStaffGear, useUpdateGear } from '@/api-client/staff-gear';
import { ConflictSheet, getConflictingBookings } from '@/components/catalogue/conflict-sheet';
import { Badge } from '@/components/common/badge';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { QueryView } from '@/components/common/query-view';
import { SectionTitle } from '@/components/common/section-title';
import { Skeleton } from '@/components/common/skeleton';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import { getErrorMessage } from '@/utils/error-message';

function StockRow({ item, missingQty }: { item: GearItem; missingQty: number }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateGear(item.id);
  const stock = Math.max(0, item.stock - missingQty);

  const action = update.isSuccess ? (
    <Badge tone="good" icon="check-bold" label={t('counter.stock.corrected')} />
  ) : (
    <Button
      size="small"
      variant="outline"
      title={t('counter.stock.reduce', { stock })}
      loading={update.isPending}
      onPress={() => update.mutate({ stock })}
    />
  );

  return (
    <>
      <ListRow
        title={item.name}
        subtitle={t('counter.stock.line', { missing: missingQty, stock: item.stock })}
        trailing={action}
      />
      {update.error && !getConflictingBookings(update.error) && (
        <Banner tone="bad" message={getErrorMessage(update.error, t)} />
      )}
      <ConflictSheet error={update.error} resource="gear" onClose={update.reset} />
    </>
  );
}

export function StockCorrection({ missingGear }: Pick<CounterRecord, 'missingGear'>): ReactNode {
  const { t } = useTranslation();
  const gearQuery = useStaffGear();
  return (
    <Card border="accent">
      <SectionTitle title={t('counter.stock.title')} />
      <Text variant="label" color="textSoft">
        {t('counter.stock.message')}
      </Text>
      <QueryView query={gearQuery} skeleton={<Skeleton height={48} radius="lg" />}>
        {(items) =>
          missingGear.map(({ gearItemId, qty }) => {
            const item = items.find(({ id }) => id === gearItemId);
            return item && <StockRow key={gearItemId} item={item} missingQty={qty} />;
          })
        }
      </QueryView>
    </Card>
  );
}
