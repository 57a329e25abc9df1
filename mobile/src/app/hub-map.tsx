import type { ReactNode } from 'react';

import { useSettings } from '@/api-client/settings';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { InteractiveHubMap, InteractiveHubMapSkeleton } from '@/components/map/interactive-hub-map';
import { useTranslation } from '@/context/language-context';

export default function HubMapScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <Screen wide scroll={false} header={<StackHeader title={t('map.title')} />}>
      <QueryView query={settings} skeleton={<InteractiveHubMapSkeleton />}>
        {(hub) => <InteractiveHubMap hub={hub} />}
      </QueryView>
    </Screen>
  );
}
