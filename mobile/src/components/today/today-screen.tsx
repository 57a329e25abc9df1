import { useIsFocused } from '@react-navigation/native';
import { MAX_NAME_LENGTH, MINUTE_MS, toHubDate } from '@zoji/core';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useHubDay } from '@/api-client/counter';
import { Banner } from '@/components/common/banner';
import { IconButton } from '@/components/common/icon-button';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryView } from '@/components/common/query-view';
import { Row } from '@/components/common/row';
import { RowsSkeleton } from '@/components/common/rows-skeleton';
import { Screen } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { Skeleton } from '@/components/common/skeleton';
import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useServerNow } from '@/hooks/use-server-now';

import { DayBoard } from './day-board';
import { DayHeader } from './day-header';
import { SearchResults } from './search-results';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isOffline = useIsOffline();
  const now = useServerNow(MINUTE_MS);
  // Undefined follows the server's day, also across midnight.
  const [selectedDate, setSelectedDate] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const dayQuery = useHubDay(selectedDate, useIsFocused());
  const today = toHubDate(now);

  function showDate(date: string): void {
    setSelectedDate(date === today ? undefined : date);
    setSearchText('');
  }

  const header = (
    <>
      <DayHeader date={selectedDate ?? today} now={now} onChange={showDate} />
      <Row>
        <SearchField
          label={t('counter.search.label')}
          value={searchText}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <IconButton
          icon="qrcode-scan"
          variant="primary"
          size="large"
          label={t('counter.scan.title')}
          onPress={() => router.navigate('/staff/scan')}
        />
      </Row>
    </>
  );

  return (
    <Screen wide header={header} onRefresh={dayQuery.refetch}>
      <OfflineBanner message={t('counter.offline')} />
      {dayQuery.isRefetchError && !isOffline && (
        <Banner tone="warn" message={t('counter.today.refreshFailed')} />
      )}
      {searchText.trim() === '' ? (
        <QueryView query={dayQuery} skeleton={<DaySkeleton />}>
          {(day) => <DayBoard day={day} now={now} />}
        </QueryView>
      ) : (
        <SearchResults text={searchText.trim()} />
      )}
    </Screen>
  );
}

function DaySkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={68} radius="card" />
      <Skeleton height={60} radius="card" />
      <Skeleton width={96} height={24} />
      <RowsSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
});
