import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReturnScreen } from '@/components/handover/return-screen';

export default function ReturnRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReturnScreen key={id} bookingId={id} />;
}
