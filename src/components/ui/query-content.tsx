import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { DataQuery } from '@/queries/data-query';
import { sizes, spacing } from '@/theme/metrics';

import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { ScreenScrollView } from './screen-scroll-view';
import { CompactTextProvider } from './text';

type FailedQuery = Pick<DataQuery<unknown>, 'error' | 'refetch'>;

/** Fills the space of content that could not be loaded. */
export function QueryErrorState({ query }: { query: FailedQuery }): ReactElement {
  const retryAction = { label: 'Try again', onPress: () => void query.refetch() };
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon="file-search-outline"
        tone="neutral"
        title="No longer available"
        message="It may have been closed or reassigned. Your branch administrator can tell you more."
      />
    );
  }
  const isUnreachable = hasErrorCode(query.error, 'unreachable');
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isUnreachable ? 'neutral' : 'error'}
      title={isUnreachable ? 'No connection' : 'Couldn’t load this'}
      message={getErrorMessage(query.error)}
      action={retryAction}
    />
  );
}

interface RefreshErrorBannerProps {
  query: FailedQuery;
  message?: string;
}

/** Sits above content whose query has failed, and renders nothing otherwise. */
export function RefreshErrorBanner({
  query,
  message = 'Couldn’t refresh.',
}: RefreshErrorBannerProps): ReactElement | null {
  // The offline banner already reports an unreachable server.
  if (query.error === null || hasErrorCode(query.error, 'unreachable')) return null;
  return (
    <View style={styles.banner}>
      <CompactTextProvider>
        <Banner
          tone="error"
          message={message}
          action={{ label: 'Try again', onPress: () => void query.refetch() }}
        />
      </CompactTextProvider>
    </View>
  );
}

interface QueryContentProps<Data> {
  query: DataQuery<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A screen's body in each state of its query: loading, failed, loaded, or loaded but outdated. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactElement {
  if (query.data === undefined) {
    if (!query.error) return <View style={styles.skeleton}>{skeleton}</View>;
    return (
      <ScreenScrollView>
        <QueryErrorState query={query} />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <RefreshErrorBanner query={query} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, paddingHorizontal: sizes.gutter, overflow: 'hidden' },
  banner: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
