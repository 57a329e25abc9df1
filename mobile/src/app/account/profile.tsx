import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileScreen } from '@/components/account/profile-screen';
import { useSession } from '@/context/session-context';

export default function ProfileRoute(): ReactNode {
  const { user } = useSession();
  return user ? <ProfileScreen user={user} /> : <Redirect href="/account" />;
}
