import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChangeScreen } from '@/components/changes/change-screen';
import { useSession } from '@/context/session-context';

export default function ChangeBookingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useSession();

  if (!user) return <Redirect href={`/booking/${id}`} />;
  return (
    <ChangeScreen
      bookingId={id}
      role={user.role}
      initialCause="renter"
      initialTab="returnAt"
      bookingHref={`/booking/${id}`}
    />
  );
}
