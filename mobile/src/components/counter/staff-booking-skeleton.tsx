import type { ReactNode } from 'react';

import { CardSkeleton } from '@/components/common/card-skeleton';
import { Skeleton } from '@/components/common/skeleton';

export function StaffBookingSkeleton(): ReactNode {
  return (
    <>
      <CardSkeleton lineCount={2}>
        <Skeleton width={80} height={50} radius="md" />
      </CardSkeleton>
      <CardSkeleton lineCount={5} />
      <CardSkeleton lineCount={4} />
    </>
  );
}
