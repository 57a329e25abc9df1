import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useStaffGear } from '@/api-client/staff-gear';
import { NewGearScreen } from '@/components/catalogue/new-gear-screen';
import { RecordLoader } from '@/components/catalogue/record-loader';
import { useTranslation } from '@/context/language-context';

export default function NewGearRoute(): ReactNode {
  const { t } = useTranslation();
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  const query = useStaffGear();
  if (!copyOf) return <NewGearScreen />;

  return (
    <RecordLoader title={t('catalogue.gear.newTitle')} query={query} id={copyOf}>
      {(original) => <NewGearScreen original={original} />}
    </RecordLoader>
  );
}
