import { BOOKING_TABS, type BookingTab } from '@zoji/core';
import { useState, type ReactNode } from 'react';

import { useMyBookings } from '@/api-client/bookings';
import { OfflineBanner } from '@/components/common/offline-banner';
import { Screen } from '@/components/common/screen';
import { SegmentedControl } from '@/components/common/segmented-control';
import { TabHeader } from '@/components/common/tab-header';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';

import { BookingList } from './booking-list';
import { GuestBookings } from './empty-bookings';

function BookingTabs(): ReactNode {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<BookingTab>();
  const hasUpcoming = Boolean(useMyBookings('upcoming').data?.length);
  const hasActive = Boolean(useMyBookings('active').data?.length);
  const tab = selectedTab ?? (hasActive && !hasUpcoming ? 'active' : 'upcoming');

  return (
    <>
      <SegmentedControl
        label={t('bookings.tabsLabel')}
        options={BOOKING_TABS.map((value) => ({ value, label: t(`bookings.tabs.${value}`) }))}
        value={tab}
        onChange={setSelectedTab}
      />
      <OfflineBanner message={t('common.offline.saved')} />
      <BookingList key={tab} tab={tab} />
    </>
  );
}

export function MyBookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();

  return (
    <Screen header={<TabHeader title={t('common.tabs.bookings')} />} scroll={!user}>
      {user ? <BookingTabs /> : <GuestBookings />}
    </Screen>
  );
}
