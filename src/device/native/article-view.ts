import type { ArticleView } from '../article-view';

export function createNativeArticleView(): ArticleView {
  return null;
}
