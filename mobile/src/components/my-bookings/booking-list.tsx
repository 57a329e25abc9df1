import { useQueryClient } from '@tanstack/react-query';
import type { BookingTab } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { bookingKeys } from '@/api-client/booking-cache';
import { useMyBookings } from '@/api-client/bookings';
import { CardSkeleton } from '@/components/common/card-skeleton';
import { PagedList } from '@/components/common/paged-list';
import { QueryState } from '@/components/common/query-view';
import { Skeleton } from '@/components/common/skeleton';
import { PHOTO_ASPECT_RATIO } from '@/components/vehicle/vehicle-photo';
import { spacing } from '@/constants/spacing';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { EmptyBookings } from './empty-bookings';
import { LiveBookingCard } from './live-booking-card';
import { PastBookingCard } from './past-booking-card';

/** A hold expires within minutes, so it goes above bookings with an earlier pickup. */
function moveHoldFirst(bookings: Booking[]): Booking[] {
  return [
    ...bookings.filter(({ status }) => status === 'held'),
    ...bookings.filter(({ status }) => status !== 'held'),
  ];
}

export function BookingList({ tab }: { tab: BookingTab }): ReactNode {
  const queryClient = useQueryClient();
  const query = useMyBookings(tab);
  // All tabs are refreshed together, because a booking that leaves one enters another.
  const refreshLists = useCallback(
    () => queryClient.invalidateQueries({ queryKey: bookingKeys.lists }, { cancelRefetch: false }),
    [queryClient],
  );
  const refreshControl = useRefreshControl(refreshLists);
  useFocusEffect(useCallback(() => void refreshLists(), [refreshLists]));

  const BookingCard = tab === 'past' ? PastBookingCard : LiveBookingCard;
  const skeleton = (
    <CardSkeleton lineCount={3}>
      {tab !== 'past' && <Skeleton aspectRatio={PHOTO_ASPECT_RATIO} radius="lg" />}
    </CardSkeleton>
  );

  if (!query.data?.length) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.empty}>
        {query.data ? (
          <EmptyBookings tab={tab} />
        ) : (
          <QueryState query={query} skeleton={skeleton} />
        )}
      </ScrollView>
    );
  }
  return (
    <PagedList
      query={query}
      data={moveHoldFirst(query.data)}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <BookingCard booking={item} />
        </View>
      )}
      skeleton={skeleton}
      refreshControl={refreshControl}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  item: { paddingBottom: spacing.md },
});
