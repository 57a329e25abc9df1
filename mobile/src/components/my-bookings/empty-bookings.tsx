import type { BookingTab } from '@zoji/core';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useMyBookings } from '@/api-client/bookings';
import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import type { IconName } from '@/components/common/icon';
import { useTranslation } from '@/context/language-context';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';

const TAB_ICONS: Record<BookingTab, IconName> = {
  upcoming: 'ticket-confirmation-outline',
  active: 'motorbike',
  past: 'history',
};

function BrowseButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return <Button title={t('bookings.browse')} onPress={() => router.navigate('/')} />;
}

export function GuestBookings(): ReactNode {
  const { t } = useTranslation();
  const openSignIn = useOpenSignIn();

  return (
    <EmptyState
      icon="qrcode"
      title={t('bookings.guest.title')}
      message={t('bookings.guest.message')}
    >
      <BrowseButton />
      <Button variant="ghost" title={t('bookings.guest.signIn')} onPress={openSignIn} />
    </EmptyState>
  );
}

export function EmptyBookings({ tab }: { tab: BookingTab }): ReactNode {
  const { t } = useTranslation();
  const queries = [useMyBookings('upcoming'), useMyBookings('active'), useMyBookings('past')];
  const scope = queries.some(({ data }) => data?.length) ? tab : 'all';

  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={t(`bookings.empty.${scope}.title`)}
      message={t(`bookings.empty.${scope}.message`)}
    >
      <BrowseButton />
    </EmptyState>
  );
}
