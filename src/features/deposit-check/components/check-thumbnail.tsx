import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { measureCheck } from '@/domain/check-crop';
import type { DraftPhoto } from '@/domain/deposit-draft';
import { useDraftImageUri } from '@/queries/deposit-drafts';
import { radii } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

interface CheckThumbnailProps {
  draftId: string;
  photo: DraftPhoto;
}

/** Shows the check alone: the padded photo is scaled, centered and leveled behind a frame. */
export function CheckThumbnail({ draftId, photo }: CheckThumbnailProps): ReactElement {
  const colors = useColors();
  const { data: uri, error } = useDraftImageUri(draftId, photo.imageId);
  const check = measureCheck(photo.corners);
  const [topLeft, topRight, bottomRight] = photo.corners;
  const center = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  const tiltRadians = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);

  const frameStyle = {
    aspectRatio: check.width / check.height,
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.outlineVariant,
  };
  const imageStyle: ImageStyle = {
    position: 'absolute',
    left: `${50 - (100 * center.x) / check.width}%`,
    top: `${50 - (100 * center.y) / check.height}%`,
    width: `${(100 * photo.width) / check.width}%`,
    height: `${(100 * photo.height) / check.height}%`,
  };

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      {error && <Icon name="image-broken-variant" color="onSurfaceVariant" />}
      {uri && (
        <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${-tiltRadians}rad` }] }]}>
          <Image source={{ uri }} style={imageStyle} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.thumbnail,
  },
});
