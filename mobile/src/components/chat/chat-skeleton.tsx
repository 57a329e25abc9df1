import type { ReactNode } from 'react';

import { Row } from '@/components/common/row';
import { Skeleton } from '@/components/common/skeleton';

export function ChatSkeleton(): ReactNode {
  return (
    <>
      <Row justify="flex-end">
        <Skeleton width="64%" height={64} radius="card" />
      </Row>
      <Skeleton width="76%" height={88} radius="card" />
      <Row justify="flex-end">
        <Skeleton width="40%" height={44} radius="card" />
      </Row>
    </>
  );
}
