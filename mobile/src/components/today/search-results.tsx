import { type Booking, MAX_SEARCH_RESULTS } from '@zoji/core/contract';
import { Fragment, type ReactNode } from 'react';

import { useBookingSearch } from '@/api-client/counter';
import { BookingStatusBadge } from '@/components/booking/booking-status-badge';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { EmptyState } from '@/components/common/empty-state';
import { QueryView } from '@/components/common/query-view';
import { Skeleton } from '@/components/common/skeleton';
import { Text } from '@/components/common/text';
import { StaffBookingRow } from '@/components/counter/staff-booking-row';
import { getNextStepHref, useOpenStaffBooking } from '@/components/counter/use-open-staff-booking';
import { useTranslation } from '@/context/language-context';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const SEARCH_DELAY_MS = 200;

function ResultList({ bookings }: { bookings: Booking[] }): ReactNode {
  const { t } = useTranslation();
  const openStaffBooking = useOpenStaffBooking();
  const count = bookings.length;
  if (count === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('counter.search.emptyTitle')}
        message={t('counter.search.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Text variant="label" color="textSoft" aria-live="polite">
        {t(count < MAX_SEARCH_RESULTS ? 'counter.search.count' : 'counter.search.truncated', {
          count,
        })}
      </Text>
      <Card testID="search-results">
        {bookings.map((booking, index) => (
          <Fragment key={booking.id}>
            {index > 0 && <Divider />}
            <StaffBookingRow
              booking={booking}
              trailing={<BookingStatusBadge booking={booking} />}
              onPress={() => openStaffBooking(booking, getNextStepHref(booking))}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

export function SearchResults({ text }: { text: string }): ReactNode {
  const searchQuery = useBookingSearch(useDebouncedValue(text, SEARCH_DELAY_MS));
  return (
    <QueryView query={searchQuery} skeleton={<Skeleton height={220} radius="card" />}>
      {(bookings) => <ResultList bookings={bookings} />}
    </QueryView>
  );
}
