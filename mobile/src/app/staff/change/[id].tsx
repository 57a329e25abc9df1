import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChangeScreen } from '@/components/changes/change-screen';

export default function StaffChangeRoute(): ReactNode {
  const { id, cause, tab } = useLocalSearchParams<{ id: string; cause?: string; tab?: string }>();
  const defaultTab = cause === 'hub' ? 'vehicleId' : 'returnAt';

  return (
    <ChangeScreen
      bookingId={id}
      role="staff"
      initialCause={cause === 'hub' ? 'hub' : 'renter'}
      initialTab={tab === 'gear' ? 'gear' : defaultTab}
      bookingHref={`/staff/booking/${id}`}
    />
  );
}
