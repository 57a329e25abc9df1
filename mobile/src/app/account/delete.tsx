import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { DeleteAccountScreen } from '@/components/account/delete-account-screen';
import { useSession } from '@/context/session-context';

export default function DeleteAccountRoute(): ReactNode {
  const { user } = useSession();
  return user ? <DeleteAccountScreen /> : <Redirect href="/account" />;
}
