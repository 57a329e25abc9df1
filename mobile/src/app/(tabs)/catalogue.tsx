import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CatalogueScreen } from '@/components/catalogue/catalogue-screen';

export default function CatalogueRoute(): ReactNode {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <CatalogueScreen resource={tab === 'gear' ? 'gear' : 'vehicle'} />;
}
