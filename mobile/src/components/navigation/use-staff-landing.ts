import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

/** Opens Today when staff launch the app. Deep links and later visits to Browse are left alone. */
export function useStaffLanding(isStaff: boolean): void {
  const pathname = usePathname();
  const [shouldOpenToday] = useState(isStaff && pathname === '/');

  useEffect(() => {
    if (shouldOpenToday) router.replace('/today');
  }, [shouldOpenToday]);
}
