import { formatRupees } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import { memo, type ReactNode } from 'react';

import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { SectionTitle } from '@/components/common/section-title';
import { useTranslation } from '@/context/language-context';

const PROMISES = [
  { name: 'exact', icon: 'motorbike' },
  { name: 'deposit', icon: 'cash-refund' },
  { name: 'serviced', icon: 'wrench-outline' },
  { name: 'papers', icon: 'shield-check-outline' },
] as const;

export const VehiclePromises = memo(function VehiclePromises({
  vehicle,
}: {
  vehicle: Vehicle;
}): ReactNode {
  const { t } = useTranslation();
  const values = { plate: vehicle.plate, amount: formatRupees(vehicle.deposit) };

  return (
    <>
      <SectionTitle title={t('vehicle.about')} />
      <Card>
        {PROMISES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`vehicle.promises.${name}.title`, values)}
            subtitle={t(`vehicle.promises.${name}.message`, values)}
          />
        ))}
      </Card>
    </>
  );
});
