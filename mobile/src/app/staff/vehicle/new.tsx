import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useStaffVehicles } from '@/api-client/staff-vehicles';
import { NewVehicleScreen } from '@/components/catalogue/new-vehicle-screen';
import { RecordLoader } from '@/components/catalogue/record-loader';
import { useTranslation } from '@/context/language-context';

export default function NewVehicleRoute(): ReactNode {
  const { t } = useTranslation();
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  const query = useStaffVehicles();
  if (!copyOf) return <NewVehicleScreen />;

  return (
    <RecordLoader title={t('catalogue.vehicle.newTitle')} query={query} id={copyOf}>
      {(original) => <NewVehicleScreen original={original} />}
    </RecordLoader>
  );
}
