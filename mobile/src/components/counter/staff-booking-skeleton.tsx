import type { ReactNode } from 'react';

import { Skeleton } from '@/components/common/skeleton';

export function StaffBookingSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={176} radius="card" />
      <Skeleton height={240} radius="card" />
      <Skeleton height={200} radius="card" />
    </>
  );
}
