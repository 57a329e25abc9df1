import { countRentalDays, getRidePeriod } from '@zoji/core';
import type { ReactNode } from 'react';

import { useGear } from '@/api-client/gear';
import { Card } from '@/components/common/card';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Row } from '@/components/common/row';
import { Screen } from '@/components/common/screen';
import { Skeleton } from '@/components/common/skeleton';
import { StackHeader } from '@/components/common/stack-header';
import { Text } from '@/components/common/text';
import { DraftTripLoader, type LoadedDraft } from '@/components/draft/draft-trip-loader';
import { UncheckedBanner } from '@/components/draft/unchecked-banner';
import { sizes } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useIsOffline } from '@/hooks/use-is-offline';

import { GearFooter } from './gear-footer';
import { GearList } from './gear-list';

const SKELETON_ROW_COUNT = 7;

function GearSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width="30%" height={24} />
      <Card>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Row key={index} gap="md">
            <Skeleton width={sizes.control} height={sizes.control} radius="lg" />
            <Skeleton width="50%" />
          </Row>
        ))}
      </Card>
    </>
  );
}

function GearStep(draft: LoadedDraft): ReactNode {
  const { trip, vehicle } = draft;
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const stockQuery = useGear({ from: trip.pickupAt, to: trip.returnAt });
  const isUnchecked = useIsOffline() || stockQuery.isError;
  const gearItems = stockQuery.data ?? draft.gearItems;
  const refetchStock = (): Promise<unknown> => stockQuery.refetch();

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <StackHeader
          title={t('gear.title')}
          subtitle={`${vehicle.model} · ${formatDateRange(trip.pickupAt, trip.returnAt)}`}
          step={{ current: 2, total: 3 }}
          fallbackHref={{ pathname: '/vehicle/[id]', params: { id: vehicle.id } }}
        />
      }
      footer={<GearFooter {...draft} gearItems={gearItems} />}
    >
      <GearList
        items={gearItems}
        days={countRentalDays(getRidePeriod(trip))}
        isStockChecked={stockQuery.data !== undefined}
        onRefresh={refetchStock}
        header={
          <>
            <OfflineBanner />
            {isUnchecked && (
              <UncheckedBanner message={t('gear.unchecked')} onRetry={refetchStock} />
            )}
            {gearItems.length > 0 && (
              <Text variant="label" color="textSoft">
                {t('gear.intro')}
              </Text>
            )}
          </>
        }
      />
    </Screen>
  );
}

export function GearScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <DraftTripLoader title={t('gear.title')} skeleton={<GearSkeleton />}>
      {(draft) => <GearStep {...draft} />}
    </DraftTripLoader>
  );
}
