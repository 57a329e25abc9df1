import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignInScreen } from '@/components/auth/sign-in-screen';

export default function SignInRoute(): ReactNode {
  const { returnTo } = useLocalSearchParams<{ returnTo?: string }>();
  return <SignInScreen returnTo={returnTo} />;
}
