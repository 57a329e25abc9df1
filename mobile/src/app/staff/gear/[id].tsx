import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useStaffGear } from '@/api-client/staff-gear';
import { EditGearScreen } from '@/components/catalogue/edit-gear-screen';
import { RecordLoader } from '@/components/catalogue/record-loader';
import { useTranslation } from '@/context/language-context';

export default function EditGearRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStaffGear();
  return (
    <RecordLoader title={t('catalogue.gear.editTitle')} query={query} id={id}>
      {(item) => <EditGearScreen key={id} item={item} />}
    </RecordLoader>
  );
}
