import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Banner } from '@/components/ui/banner';
import { ActionButton } from '@/components/ui/buttons';
import { Card } from '@/components/ui/card';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SecondaryText, Text } from '@/components/ui/text';
import { useDependencies } from '@/device/dependencies';
import { formatByline, type NewsItem } from '@/domain/news';
import { spacing } from '@/theme/metrics';

interface ArticleReaderProps {
  item: NewsItem;
  onOpenInBrowser: () => void;
}

/** The publisher's page, or the feed's summary if the page fails to load. */
export function ArticleReader({ item, onOpenInBrowser }: ArticleReaderProps): ReactElement {
  const { ArticleView } = useDependencies();
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  function retryLoad(): void {
    setProgress(0);
    setHasFailed(false);
  }

  if (hasFailed) {
    return (
      <ScreenScrollView>
        <Banner
          tone="error"
          message="Couldn’t load the full story."
          action={{ label: 'Try again', onPress: retryLoad }}
        />
        <Card style={styles.summary}>
          <SecondaryText>{formatByline(item)}</SecondaryText>
          <Text role="heading" variant="headlineSmall">
            {item.headline}
          </Text>
          {item.summary ? <Text variant="bodyLarge">{item.summary}</Text> : null}
        </Card>
        <ActionButton label="Open in browser" icon="open-in-new" onPress={onOpenInBrowser} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <ArticleView url={item.url} onProgress={setProgress} onError={() => setHasFailed(true)} />
      {progress < 1 && (
        <View style={styles.progress}>
          <ProgressBar aria-label="Loading story" progress={progress} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  progress: { position: 'absolute', top: 0, left: 0, right: 0, height: spacing.xs },
});
