import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PickupScreen } from '@/components/handover/pickup-screen';

export default function PickupRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PickupScreen key={id} bookingId={id} />;
}
