import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { AppStack } from '@/components/navigation/app-stack';
import { useSession } from '@/context/session-context';

export default function StaffLayout(): ReactNode {
  const { user } = useSession();
  return user?.role === 'staff' ? <AppStack /> : <Redirect href="/" />;
}
