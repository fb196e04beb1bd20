import type { ArticleView } from '@/device/article-view';

export function createFakeArticleView(): ArticleView {
  return null;
}
