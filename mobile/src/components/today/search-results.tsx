import { type Booking, MAX_SEARCH_RESULTS } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBookingSearch } from '@/api-client/counter';
import { EmptyState } from '@/components/common/empty-state';
import { QueryView } from '@/components/common/query-view';
import { RowsSkeleton } from '@/components/common/rows-skeleton';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { SearchResultCard } from './search-result-card';

const SEARCH_DELAY_MS = 200;

function ResultList({ bookings }: { bookings: Booking[] }): ReactNode {
  const { t } = useTranslation();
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
      <View testID="search-results" style={styles.list}>
        {bookings.map((booking) => (
          <SearchResultCard key={booking.id} booking={booking} />
        ))}
      </View>
    </>
  );
}

export function SearchResults({ text }: { text: string }): ReactNode {
  const searchQuery = useBookingSearch(useDebouncedValue(text, SEARCH_DELAY_MS));
  return (
    <QueryView query={searchQuery} skeleton={<RowsSkeleton />}>
      {(bookings) => <ResultList bookings={bookings} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
