import type { ComponentType } from 'react';

export interface ArticleViewProps {
  url: string;
  /** Reports the loaded fraction of the page, from 0 to 1. */
  onProgress: (progress: number) => void;
  onError: () => void;
}

/** Shows an untrusted web page, over HTTPS only and without running its scripts. */
export type ArticleView = ComponentType<ArticleViewProps>;
