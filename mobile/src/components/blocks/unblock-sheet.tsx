import type { Block } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useDeleteBlock } from '@/api-client/blocks';
import { Banner } from '@/components/common/banner';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormat } from '@/hooks/use-format';

interface UnblockSheetProps {
  block: Block;
  vehicleName: string;
  onClose: () => void;
}

export function UnblockSheet({ block, vehicleName, onClose }: UnblockSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const dates = useFormat().formatDateRange(block.from, block.to);
  const deletion = useDeleteBlock(block.id);

  function deleteBlock(): void {
    deletion.mutate(undefined, {
      onSettled: (_reply, error) => {
        // A block that a colleague has already removed needs no further action.
        if (error && error.code !== 'not_found') return;
        onClose();
        showToast(t('catalogue.blocks.unblocked', { dates }));
      },
    });
  }

  return (
    <ConfirmSheet
      visible
      title={t('catalogue.blocks.unblockTitle', { dates })}
      message={t('catalogue.blocks.unblockMessage')}
      confirmTitle={t('catalogue.blocks.unblock')}
      cancelTitle={t('catalogue.blocks.keep')}
      loading={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={deleteBlock}
      onClose={onClose}
    >
      <Banner icon="wrench-outline" title={vehicleName} message={block.reason} />
    </ConfirmSheet>
  );
}
