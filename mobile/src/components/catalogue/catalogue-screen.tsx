import { MINUTE_MS, toHubDate } from '@zoji/core';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useStaffGear } from '@/api-client/staff-gear';
import { useStaffVehicles } from '@/api-client/staff-vehicles';
import { IconButton } from '@/components/common/icon-button';
import { Screen } from '@/components/common/screen';
import { SegmentedControl } from '@/components/common/segmented-control';
import { TabHeader } from '@/components/common/tab-header';
import { useTranslation } from '@/context/language-context';
import { useServerNow } from '@/hooks/use-server-now';

import { StaffGearCard, StaffVehicleCard } from './catalogue-cards';
import { CatalogueList } from './catalogue-list';
import type { CatalogueResource } from './empty-catalogue';

const RESOURCES: CatalogueResource[] = ['vehicle', 'gear'];

export function CatalogueScreen({ resource }: { resource: CatalogueResource }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const today = toHubDate(useServerNow(MINUTE_MS));
  const vehiclesQuery = useStaffVehicles();
  const gearQuery = useStaffGear();
  const records = resource === 'vehicle' ? vehiclesQuery.data : gearQuery.data;
  const activeCount = records?.filter((record) => record.active).length ?? 0;

  const header = (
    <>
      <TabHeader
        title={t('common.tabs.catalogue')}
        eyebrow={
          activeCount > 0
            ? t(`catalogue.${resource}.count`, { count: activeCount })
            : t('catalogue.tagline')
        }
        trailing={
          records?.length !== 0 && (
            <IconButton
              variant="primary"
              size="large"
              icon="plus"
              label={t(`catalogue.${resource}.add`)}
              onPress={() => router.navigate(`/staff/${resource}/new`)}
            />
          )
        }
      />
      <SegmentedControl
        label={t('common.tabs.catalogue')}
        options={RESOURCES.map((value) => ({ value, label: t(`catalogue.${value}.tab`) }))}
        value={resource}
        onChange={(tab) => router.setParams({ tab })}
      />
    </>
  );

  return (
    <Screen scroll={false} padded={false} header={header}>
      {resource === 'vehicle' ? (
        <CatalogueList
          key={resource}
          resource={resource}
          query={vehiclesQuery}
          getSearchFields={(vehicle) => [vehicle.model, vehicle.plate]}
          renderCard={(vehicle) => <StaffVehicleCard vehicle={vehicle} today={today} />}
        />
      ) : (
        <CatalogueList
          key={resource}
          resource={resource}
          query={gearQuery}
          getSearchFields={(item) => [item.name]}
          renderCard={(item) => <StaffGearCard item={item} />}
        />
      )}
    </Screen>
  );
}
