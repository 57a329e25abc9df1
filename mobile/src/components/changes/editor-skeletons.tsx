import type { ReactNode } from 'react';

import { Skeleton } from '@/components/common/skeleton';

const ROW_COUNT = 5;

export function CalendarSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={340} radius="card" />
      <Skeleton height={68} radius="card" />
    </>
  );
}

export function RowsSkeleton(): ReactNode {
  return Array.from({ length: ROW_COUNT }, (_, index) => (
    <Skeleton key={index} height={92} radius="card" />
  ));
}
