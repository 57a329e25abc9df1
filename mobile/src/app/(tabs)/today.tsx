import type { ReactNode } from 'react';

import { Screen } from '@/components/common/screen';
import { TabHeader } from '@/components/common/tab-header';
import { useTranslation } from '@/context/language-context';

export default function TodayRoute(): ReactNode {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('common.tabs.today')} />} />;
}
