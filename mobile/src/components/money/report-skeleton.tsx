import type { ReactNode } from 'react';

import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { Row } from '@/components/common/row';
import { Skeleton } from '@/components/common/skeleton';
import { Columns } from '@/components/counter/columns';

function FigureSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Card>
      <Skeleton width="25%" height={16} />
      <Skeleton width="50%" height={36} />
      <Skeleton width="85%" height={14} />
      <Divider />
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} justify="space-between">
          <Skeleton width="40%" height={20} />
          <Skeleton width="20%" height={20} />
        </Row>
      ))}
    </Card>
  );
}

export function ReportSkeleton(): ReactNode {
  return <Columns start={<FigureSkeleton rowCount={4} />} end={<FigureSkeleton rowCount={3} />} />;
}
