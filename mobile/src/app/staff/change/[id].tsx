import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChangeScreen } from '@/components/changes/change-screen';

export default function StaffChangeRoute(): ReactNode {
  const { id, cause } = useLocalSearchParams<{ id: string; cause?: string }>();

  return (
    <ChangeScreen
      bookingId={id}
      role="staff"
      initialCause={cause === 'hub' ? 'hub' : 'renter'}
      bookingHref={`/staff/booking/${id}`}
    />
  );
}
