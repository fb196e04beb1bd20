import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ArticleScreen } from '@/features/market/article-screen';

// Any deep link can set these parameters, so they identify an item and never carry its URL or text.
export default function ArticleRoute(): ReactElement {
  const { articleId, symbol } = useLocalSearchParams<{ articleId: string; symbol?: string }>();
  return <ArticleScreen articleId={articleId} symbol={symbol || null} />;
}
