import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VehicleScreen } from '@/components/vehicle/vehicle-screen';

export default function VehicleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VehicleScreen key={id} vehicleId={id} />;
}
