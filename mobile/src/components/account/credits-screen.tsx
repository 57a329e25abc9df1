import type { ReactNode } from 'react';

import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { useTranslation } from '@/context/language-context';

import { InfoCard } from './info-card';

const SECTIONS = [
  { name: 'fonts', icon: 'format-font' },
  { name: 'icons', icon: 'shape-outline' },
  { name: 'map', icon: 'map-outline' },
  { name: 'translation', icon: 'translate' },
  { name: 'software', icon: 'code-tags' },
] as const;

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<StackHeader title={t('account.credits.title')} fallbackHref="/account" />}>
      {SECTIONS.map(({ name, icon }) => (
        <InfoCard
          key={name}
          icon={icon}
          title={t(`account.credits.${name}.title`)}
          text={t(`account.credits.${name}.text`)}
        />
      ))}
    </Screen>
  );
}
