import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';

import { ErrorState } from './error-state';

/** The part of a react-query result, paged or not, that selects what to show. */
interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
}

/** What a query without data shows: its skeleton, its error or the offline state. */
export function QueryState({ query, skeleton }: QueryStateProps<unknown>): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (query.error || isOffline)
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

interface QueryViewProps<Data> extends QueryStateProps<Data> {
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever there is data, so that cached data outlives a failed refresh. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryState query={query} skeleton={skeleton} />;
  return children(query.data);
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
