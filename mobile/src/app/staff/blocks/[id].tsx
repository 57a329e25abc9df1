import { dateSchema } from '@zoji/core/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useStaffVehicles } from '@/api-client/staff-vehicles';
import { BlocksScreen } from '@/components/blocks/blocks-screen';
import { RecordLoader } from '@/components/catalogue/record-loader';
import { useTranslation } from '@/context/language-context';

export default function BlocksRoute(): ReactNode {
  const { t } = useTranslation();
  const { id, from } = useLocalSearchParams<{ id: string; from?: string }>();
  const query = useStaffVehicles();
  return (
    <RecordLoader title={t('catalogue.blocks.title')} query={query} id={id}>
      {(vehicle) => (
        <BlocksScreen key={id} vehicle={vehicle} initialDate={dateSchema.safeParse(from).data} />
      )}
    </RecordLoader>
  );
}
