import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { StaffBookingScreen } from '@/components/staff-booking/staff-booking-screen';

export default function StaffBookingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StaffBookingScreen key={id} bookingId={id} />;
}
