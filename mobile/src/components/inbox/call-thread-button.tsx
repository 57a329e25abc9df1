import type { SupportThread } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/icon-button';
import { useTranslation } from '@/context/language-context';
import { callPhone } from '@/utils/call-phone';

import { getThreadTitle } from './thread-title';

export function CallThreadButton({ thread }: { thread: SupportThread }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="phone"
      variant="outline"
      label={t('counter.call', { name: getThreadTitle(thread) })}
      onPress={() => callPhone(thread.renter.phone)}
    />
  );
}
