import type { ReactNode } from 'react';

import { TodayScreen } from '@/components/today/today-screen';

export default function TodayRoute(): ReactNode {
  return <TodayScreen />;
}
