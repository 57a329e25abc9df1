import type { Settings } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/list-row';

export type Hub = Pick<Settings, 'hubName' | 'hubAddress' | 'hubLatitude' | 'hubLongitude'>;

export function HubAddress({ hub, trailing }: { hub: Hub; trailing?: ReactNode }): ReactNode {
  return (
    <ListRow
      icon="map-marker-radius"
      title={hub.hubName}
      subtitle={hub.hubAddress}
      trailing={trailing}
    />
  );
}
