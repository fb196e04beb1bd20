import { useEffect, type ReactElement } from 'react';

import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { SecondaryText, Text } from '@/components/ui/text';
import type { ArticleView, ArticleViewProps } from '@/device/article-view';

type LoadOutcome = 'success' | 'failure' | 'pending';

export type FakeArticleView = ArticleView & {
  /** Applies to the pages opened afterwards. */
  setOutcome(outcome: LoadOutcome): void;
};

/** Draws a plain page in place of `url`, and requests nothing. */
export function createFakeArticleView(): FakeArticleView {
  let outcome: LoadOutcome = 'success';

  function SamplePage({ url, onProgress, onError }: ArticleViewProps): ReactElement | null {
    useEffect(() => {
      if (outcome === 'failure') onError();
      else onProgress(outcome === 'success' ? 1 : 0.4);
    }, [onError, onProgress]);

    if (outcome !== 'success') return null;
    return (
      <ScreenScrollView>
        <Text variant="headlineSmall">Sample article</Text>
        <SecondaryText>{url}</SecondaryText>
        <SkeletonBlock width="100%" height={180} />
        <Text variant="bodyLarge">
          On a phone, the publisher’s page appears here. The preview loads nothing from the web.
        </Text>
      </ScreenScrollView>
    );
  }

  return Object.assign(SamplePage, {
    setOutcome(value: LoadOutcome) {
      outcome = value;
    },
  });
}
