import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHECK_ASPECT_RATIO, GUIDE_WIDTH_RATIO } from '@/domain/check-crop';
import { radii } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

const OUTLINE_WIDTH = 3;

/** Dims the viewfinder around an opening with a check's shape. */
export function GuideFrame(): ReactElement {
  const colors = useColors();
  const mask = <View style={[styles.mask, { backgroundColor: colors.shadow }]} />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {mask}
      <View style={styles.middleRow}>
        {mask}
        <View style={styles.opening}>
          <View style={[styles.outline, { borderColor: colors.primary }]} />
        </View>
        {mask}
      </View>
      {mask}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  mask: { flex: 1 },
  middleRow: { flexDirection: 'row', zIndex: 1 },
  opening: { width: `${GUIDE_WIDTH_RATIO * 100}%`, aspectRatio: CHECK_ASPECT_RATIO, zIndex: 1 },
  outline: {
    flex: 1,
    margin: -OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.thumbnail,
  },
});
