import { useRouter } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/banner';
import { LinkButton } from '@/components/ui/buttons';
import { Section } from '@/components/ui/headings';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ListSkeleton } from '@/components/ui/skeleton';
import { formatByline, type NewsItem } from '@/domain/news';
import type { DataQuery } from '@/queries/data-query';
import { useIsOffline } from '@/store/connectivity';
import { spacing } from '@/theme/metrics';

import { SectionError, SectionNotice } from './section-notice';

const PAGE_SIZE = 10;

type NewsQuery = DataQuery<Schemas['NewsList']>;

export function NewsSection({ title, query }: { title: string; query: NewsQuery }): ReactElement {
  return (
    <Section title={title}>
      <NewsContent query={query} />
    </Section>
  );
}

function NewsContent({ query }: { query: NewsQuery }): ReactElement {
  const { data: news, error, refetch } = query;
  const isOffline = useIsOffline();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (!news && !error) return <ListSkeleton rowCount={4} hasIcons={false} />;
  if (!news || news.isUnavailable) {
    return <SectionError message="Couldn’t load the news." onRetry={refetch} />;
  }
  if (news.items.length === 0) {
    const message = news.isConfigured ? 'No recent stories.' : 'Your firm hasn’t set up this feed.';
    return <SectionNotice icon="newspaper-variant-outline" message={message} />;
  }

  const isOutdated = news.isStale || (error !== null && !isOffline);
  return (
    <View style={styles.content}>
      {isOutdated && <Banner tone="neutral" message="The latest stories may be missing." />}
      <ListGroup>
        {news.items.slice(0, visibleCount).map((item) => (
          <NewsRow key={item.id} item={item} byline={formatByline(item)} />
        ))}
      </ListGroup>
      {news.items.length > visibleCount && (
        <LinkButton
          label="Show more stories"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

// `byline` is a prop because it changes with the clock while `item` does not.
const NewsRow = memo(function NewsRow({ item, byline }: { item: NewsItem; byline: string }) {
  const router = useRouter();
  const params = { articleId: item.id, symbol: item.related ?? undefined };
  return (
    <ListRow
      title={item.headline}
      maxTitleLines={4}
      subtitle={byline}
      hasChevron
      onPress={() => router.push({ pathname: '/articles/[articleId]', params })}
    />
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
