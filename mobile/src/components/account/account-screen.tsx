import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { BrandMark } from '@/components/art/brand-mark';
import { Row } from '@/components/common/row';
import { Screen } from '@/components/common/screen';
import { SectionTitle } from '@/components/common/section-title';
import { TabHeader } from '@/components/common/tab-header';
import { Text } from '@/components/common/text';
import { ReminderCard } from '@/components/pass/reminder-card';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';
import { useTheme } from '@/context/theme-context';
import { CAN_SCHEDULE_NOTIFICATIONS } from '@/services/local-notifications';

import { LinkCard, type ScreenLink } from './link-card';
import { PreferencesCard } from './preferences-card';
import { GuestCard, ProfileCard } from './profile-card';
import { SessionCard } from './session-card';

const STAFF_LINKS: ScreenLink[] = [
  { icon: 'store-cog-outline', title: 'settings.title', href: '/staff/settings' },
  { icon: 'chart-timeline', title: 'timeline.title', href: '/staff/timeline' },
  { icon: 'currency-inr', title: 'money.title', href: '/staff/money' },
];

const ABOUT_LINKS: ScreenLink[] = [
  { icon: 'file-document-outline', title: 'account.terms.title', href: '/account/terms' },
  { icon: 'shield-lock-outline', title: 'account.privacy.title', href: '/account/privacy' },
  { icon: 'heart-outline', title: 'account.credits.title', href: '/account/credits' },
];

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { user } = useSession();

  return (
    <Screen header={<TabHeader title={t('common.tabs.account')} />}>
      {user ? <ProfileCard user={user} /> : <GuestCard />}
      {user?.role === 'staff' && (
        <>
          <SectionTitle title={t('account.hub')} />
          <LinkCard links={STAFF_LINKS} />
        </>
      )}
      <SectionTitle title={t('account.preferences')} />
      <PreferencesCard />
      {user?.role === 'renter' && CAN_SCHEDULE_NOTIFICATIONS && <ReminderCard />}
      <SectionTitle title={t('account.about')} />
      <LinkCard links={ABOUT_LINKS} />
      {user && <SessionCard role={user.role} />}
      <Row justify="center">
        <BrandMark size={24} color={colors.textSoft} />
        <Text variant="caption" color="textSoft">
          Zoji {Constants.expoConfig?.version}
        </Text>
      </Row>
    </Screen>
  );
}
