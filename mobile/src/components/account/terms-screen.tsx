import type { ReactNode } from 'react';

import { useSettings } from '@/api-client/settings';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Skeleton } from '@/components/common/skeleton';
import { StackHeader } from '@/components/common/stack-header';
import { formatPolicy, POLICY_ICONS } from '@/components/support/policies';
import { useTranslation } from '@/context/language-context';

import { InfoCard } from './info-card';

const POLICIES = [
  'documents',
  'payment',
  'deposit',
  'handover',
  'cancellation',
  'changes',
] as const;
const SKELETON = POLICIES.map((policy) => <Skeleton key={policy} height={180} radius="card" />);

export function TermsScreen(): ReactNode {
  const { t } = useTranslation();
  const settingsQuery = useSettings();

  return (
    <Screen header={<StackHeader title={t('account.terms.title')} fallbackHref="/account" />}>
      <QueryView query={settingsQuery} skeleton={SKELETON}>
        {(settings) =>
          POLICIES.map((policy) => (
            <InfoCard
              key={policy}
              icon={POLICY_ICONS[policy]}
              title={t(`account.terms.${policy}`)}
              text={formatPolicy(policy, settings, t)}
            />
          ))
        }
      </QueryView>
    </Screen>
  );
}
