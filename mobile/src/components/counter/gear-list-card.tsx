import type { PackingLine } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/card';
import { SectionTitle } from '@/components/common/section-title';

import { GearLineRow } from './gear-line-row';

interface GearListCardProps {
  title: string;
  lines: readonly PackingLine[];
}

export function GearListCard({ title, lines }: GearListCardProps): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Card testID="gear-list">
      <SectionTitle title={title} />
      {lines.map((line) => (
        <GearLineRow key={line.gearItemId} line={line} />
      ))}
    </Card>
  );
}
