import type { ReactNode } from 'react';

import { Text } from './text';

export function DisabledReason({ reason }: { reason: string | undefined }): ReactNode {
  if (!reason) return null;

  return (
    <Text variant="caption" color="textSoft" align="center" aria-live="polite">
      {reason}
    </Text>
  );
}
