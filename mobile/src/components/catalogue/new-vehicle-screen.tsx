import type { StaffVehicle } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useCreateVehicle } from '@/api-client/staff-vehicles';
import { Banner } from '@/components/common/banner';
import { useTranslation } from '@/context/language-context';

import { VehicleForm } from './vehicle-form';
import {
  toDuplicateFormValues,
  toVehicleFormValues,
  type VehicleFields,
} from './vehicle-form-schema';

/** With `original`, the form starts as a duplicate of that vehicle. */
export function NewVehicleScreen({ original }: { original?: StaffVehicle }): ReactNode {
  const { t } = useTranslation();
  const creation = useCreateVehicle();

  async function addVehicle(fields: VehicleFields): Promise<string> {
    await creation.mutateAsync(fields);
    return t('catalogue.form.added', { name: fields.model });
  }

  return (
    <VehicleForm
      title={t('catalogue.vehicle.newTitle')}
      submitTitle={t('catalogue.vehicle.add')}
      values={original ? toDuplicateFormValues(original) : toVehicleFormValues()}
      leading={
        original && (
          <Banner
            icon="content-copy"
            message={t('catalogue.vehicle.copyNote', { plate: original.plate })}
          />
        )
      }
      onSave={addVehicle}
    />
  );
}
