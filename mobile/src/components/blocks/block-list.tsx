import type { Block, StaffVehicle } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';

import { useBlocks } from '@/api-client/blocks';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { QueryView } from '@/components/common/query-view';
import { SectionTitle } from '@/components/common/section-title';
import { Skeleton } from '@/components/common/skeleton';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import { UnblockSheet } from './unblock-sheet';

export function BlockList({ vehicle }: { vehicle: StaffVehicle }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const blocksQuery = useBlocks(vehicle.id);
  const [selectedBlock, setSelectedBlock] = useState<Block>();

  function renderBlock(block: Block): ReactNode {
    const dates = formatDateRange(block.from, block.to);
    return (
      <ListRow
        key={block.id}
        title={dates}
        subtitle={block.reason}
        trailing={
          <Button
            size="small"
            variant="outline"
            title={t('catalogue.blocks.unblock')}
            aria-label={t('catalogue.blocks.unblockDates', { dates })}
            onPress={() => setSelectedBlock(block)}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('catalogue.blocks.list')} />
      <QueryView query={blocksQuery} skeleton={<Skeleton height={80} radius="card" />}>
        {(blocks) => (
          <Card>
            {blocks.map(renderBlock)}
            {blocks.length === 0 && <Text color="textSoft">{t('catalogue.blocks.empty')}</Text>}
          </Card>
        )}
      </QueryView>
      {selectedBlock && (
        <UnblockSheet
          block={selectedBlock}
          vehicleName={vehicle.model}
          onClose={() => setSelectedBlock(undefined)}
        />
      )}
    </>
  );
}
