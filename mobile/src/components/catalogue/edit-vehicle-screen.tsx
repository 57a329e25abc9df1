import type { StaffVehicle } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useUpdateVehicle } from '@/api-client/staff-vehicles';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { useTranslation } from '@/context/language-context';
import { pickChangedFields } from '@/utils/form-values';

import { RetireButton, RetiredBanner } from './retirement';
import { VehicleForm } from './vehicle-form';
import { toVehicleFormValues, type VehicleFields } from './vehicle-form-schema';

export function EditVehicleScreen({ vehicle }: { vehicle: StaffVehicle }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, model, active } = vehicle;
  const update = useUpdateVehicle(id);
  const retirement = useUpdateVehicle(id);

  async function saveChanges(fields: VehicleFields): Promise<string> {
    await update.mutateAsync(pickChangedFields(vehicle, fields));
    return t('catalogue.form.saved');
  }

  return (
    <VehicleForm
      title={model}
      subtitle={vehicle.plate}
      submitTitle={t('common.save')}
      values={toVehicleFormValues(vehicle)}
      onSave={saveChanges}
      leading={
        <>
          {!active && <RetiredBanner name={model} mutation={retirement} />}
          <Footer>
            {active && (
              <Button
                size="small"
                variant="outline"
                icon="wrench-outline"
                title={t('catalogue.blocks.open')}
                onPress={() => router.push(`/staff/blocks/${id}`)}
              />
            )}
            <Button
              size="small"
              variant="outline"
              icon="content-copy"
              title={t('catalogue.duplicate')}
              onPress={() => router.replace(`/staff/vehicle/new?copyOf=${id}`)}
            />
          </Footer>
        </>
      }
      trailing={active && <RetireButton resource="vehicle" name={model} mutation={retirement} />}
    />
  );
}
