import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WalkInFlow } from '@/components/walk-in/walk-in-flow';

export default function WalkInRoute(): ReactNode {
  const { vehicleId, date } = useLocalSearchParams<{ vehicleId?: string; date?: string }>();
  return <WalkInFlow initialVehicleId={vehicleId} initialDate={date} />;
}
