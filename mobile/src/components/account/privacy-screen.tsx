import type { ReactNode } from 'react';

import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { useTranslation } from '@/context/language-context';

import { InfoCard } from './info-card';

const SECTIONS = [
  { name: 'stored', icon: 'database-outline' },
  { name: 'notCollected', icon: 'eye-off-outline' },
  { name: 'access', icon: 'account-group-outline' },
  { name: 'device', icon: 'cellphone' },
  { name: 'erased', icon: 'trash-can-outline' },
  { name: 'retained', icon: 'receipt-text-outline' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<StackHeader title={t('account.privacy.title')} fallbackHref="/account" />}>
      {SECTIONS.map(({ name, icon }) => (
        <InfoCard
          key={name}
          icon={icon}
          title={t(`account.privacy.${name}.title`)}
          text={t(`account.privacy.${name}.text`)}
        />
      ))}
    </Screen>
  );
}
