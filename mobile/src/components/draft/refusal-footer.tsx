import type { ReactNode } from 'react';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import type { PressHandler } from '@/hooks/use-single-press';

interface RefusalFooterProps {
  title?: string;
  message: string;
  actionTitle: string;
  onAction: PressHandler;
}

/** Replaces a screen's main action with the reason that it is impossible and the remedy. */
export function RefusalFooter({
  title,
  message,
  actionTitle,
  onAction,
}: RefusalFooterProps): ReactNode {
  return (
    <>
      <Banner tone="bad" title={title} message={message} />
      <Button title={actionTitle} onPress={onAction} />
    </>
  );
}
