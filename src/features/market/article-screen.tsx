import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { HeaderButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Toast } from '@/components/ui/toast';
import { useDependencies } from '@/device/dependencies';
import { useArticle } from '@/queries/news';

import { ArticleReader } from './components/article-reader';

interface ArticleScreenProps {
  articleId: string;
  /** The symbol whose news lists the article; null for general news. */
  symbol: string | null;
}

export function ArticleScreen({ articleId, symbol }: ArticleScreenProps): ReactElement {
  const router = useRouter();
  const { linking } = useDependencies();
  const query = useArticle(articleId, symbol);
  const [hasBrowserFailed, setHasBrowserFailed] = useState(false);

  function openInBrowser(): void {
    if (query.data) linking.openUrl(query.data.url).catch(() => setHasBrowserFailed(true));
  }

  return (
    <ScreenLayout
      title={query.data?.source ?? 'News'}
      headerAccessory={
        query.data && (
          <HeaderButton icon="open-in-new" label="Open in browser" onPress={openInBrowser} />
        )
      }
    >
      <QueryContent query={query} skeleton={<SkeletonBlock width="100%" height={180} />}>
        {(item) =>
          item ? (
            <ArticleReader key={item.id} item={item} onOpenInBrowser={openInBrowser} />
          ) : (
            <EmptyState
              icon="newspaper-variant-outline"
              tone="neutral"
              title="This story is no longer in the feed"
              action={{ label: 'See the latest news', onPress: () => router.dismissTo('/market') }}
            />
          )
        }
      </QueryContent>
      {hasBrowserFailed && (
        <Toast message="Couldn’t open a browser." onDismiss={() => setHasBrowserFailed(false)} />
      )}
    </ScreenLayout>
  );
}
