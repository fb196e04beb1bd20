import { useState, type ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useAreAmountsMasked } from '@/components/ui/amount-mask';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Icon } from '@/components/ui/icon';
import { SecondaryText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CHECK_ASPECT_RATIO } from '@/domain/check-crop';
import { useDepositImageUri } from '@/queries/deposits';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

const ENLARGED_HEIGHT = 312;

export function CheckImages({ deposit }: { deposit: Schemas['Deposit'] }): ReactElement {
  return (
    <View style={styles.images}>
      <CheckImage label="Front" path={deposit.frontImagePath} />
      <CheckImage label="Back" path={deposit.backImagePath} />
    </View>
  );
}

function CheckImage({ label, path }: { label: string; path: string }): ReactElement {
  const { surfaceVariant, outlineVariant } = useColors();
  const { data: uri, error, refetch } = useDepositImageUri(path);
  // The amount is written on the check.
  const isMasked = useAreAmountsMasked();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const title = `${label} of check`;

  return (
    <>
      <Touchable
        aria-label={error ? `Reload ${title.toLowerCase()}` : title}
        disabled={isMasked}
        onPress={() => (uri ? setIsEnlarged(true) : void refetch())}
        style={styles.thumbnail}
      >
        <View
          style={[styles.frame, { backgroundColor: surfaceVariant, borderColor: outlineVariant }]}
        >
          {isMasked && <Icon name="eye-off-outline" color="onSurfaceVariant" />}
          {!isMasked && error && <Icon name="reload" color="onSurfaceVariant" />}
          {!isMasked && uri && (
            <Image
              aria-hidden
              source={{ uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <SecondaryText align="center">{error ? `${label} didn’t load` : label}</SecondaryText>
      </Touchable>
      {isEnlarged && (
        <BottomSheet
          title={title}
          accessory={<SecondaryText>Swipe to read across</SecondaryText>}
          onDismiss={() => setIsEnlarged(false)}
        >
          <ScrollView horizontal>
            <Image
              accessible
              aria-label={title}
              source={{ uri }}
              resizeMode="contain"
              style={styles.enlarged}
            />
          </ScrollView>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  images: { flexDirection: 'row', gap: spacing.md },
  thumbnail: { flex: 1, gap: spacing.xs },
  frame: {
    aspectRatio: CHECK_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
  },
  enlarged: { height: ENLARGED_HEIGHT, width: ENLARGED_HEIGHT * CHECK_ASPECT_RATIO },
});
