import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryView } from '@/components/common/query-view';
import { RowsSkeleton } from '@/components/common/rows-skeleton';
import { SearchField } from '@/components/common/search-field';
import { SectionTitle } from '@/components/common/section-title';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { isSearchMatch } from '@/utils/catalogue-search';

import { EmptyCatalogue, NoSearchMatch, type CatalogueResource } from './empty-catalogue';

interface CatalogueListProps<Item> {
  resource: CatalogueResource;
  query: UseQueryResult<Item[]>;
  getSearchFields: (item: Item) => string[];
  renderCard: (item: Item) => ReactNode;
}

/** A searchable list of vehicles or gear, with the retired ones last. */
export function CatalogueList<Item extends { id: string; active: boolean }>({
  resource,
  query,
  getSearchFields,
  renderCard,
}: CatalogueListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const [search, setSearch] = useState('');
  const items = query.data ?? [];
  const matches = items.filter((item) => isSearchMatch(search, getSearchFields(item)));
  const retiredMatches = matches.filter((item) => !item.active);

  return (
    <FlashList
      data={[...matches.filter((item) => item.active), ...retiredMatches]}
      keyExtractor={(item) => item.id}
      // A search replaces the list, so the scroll offset must not follow a surviving card.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {item === retiredMatches[0] && <SectionTitle title={t('catalogue.retired')} />}
          {renderCard(item)}
        </View>
      )}
      ListHeaderComponent={
        items.length > 0 ? (
          <View style={styles.header}>
            <OfflineBanner message={t('common.offline.saved')} />
            <SearchField
              label={t(`catalogue.${resource}.search`)}
              value={search}
              onChangeText={setSearch}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={<RowsSkeleton />}>
          {() =>
            items.length > 0 ? (
              <NoSearchMatch onClear={() => setSearch('')} />
            ) : (
              <EmptyCatalogue resource={resource} />
            )
          }
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  cell: { gap: spacing.sm, paddingBottom: spacing.sm },
});
