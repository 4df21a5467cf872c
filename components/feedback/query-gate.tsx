import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { SPACING } from '@/constants/theme';
import type { QueryResult } from '@/hooks/query-result';

interface QueryGateProps<Data> {
  query: QueryResult<Data>;
  /** A plain function, so it must not call hooks. */
  children: (data: Data) => ReactNode;
}

/** Fills a `Screen` with the loading or error state until `query` has data. */
export function QueryGate<Data>({ query, children }: QueryGateProps<Data>): ReactNode {
  if (query.data !== undefined && !query.isError) return children(query.data);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
});
