import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useStaffVehicles } from '@/api-client/staff-vehicles';
import { EditVehicleScreen } from '@/components/catalogue/edit-vehicle-screen';
import { RecordLoader } from '@/components/catalogue/record-loader';
import { useTranslation } from '@/context/language-context';

export default function EditVehicleRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStaffVehicles();
  return (
    <RecordLoader title={t('catalogue.vehicle.editTitle')} query={query} id={id}>
      {(vehicle) => <EditVehicleScreen key={id} vehicle={vehicle} />}
    </RecordLoader>
  );
}
