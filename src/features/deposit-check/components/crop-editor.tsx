import { useState, type ReactElement } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Photo } from '@/device/camera';
import {
  moveCorner,
  scaleCorners,
  translateCorners,
  type CheckCrop,
  type Size,
} from '@/domain/check-crop';
import type { Point } from '@/domain/check-detection';
import { layOutPhoto } from '@/domain/crop-region';
import { radii, sizes } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { CornerHandle } from './corner-handle';

const CORNER_LABELS = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
/** How far from a side of the screen Android's back gesture can start, at its most sensitive. */
const BACK_GESTURE_WIDTH = 40;
/** Keeps every handle clear of that gesture. On iOS, `StepLayout` disables the back gesture. */
const SIDE_MARGIN =
  Platform.OS === 'android' ? BACK_GESTURE_WIDTH + sizes.touchTarget / 2 - sizes.gutter : 0;

interface CropEditorProps {
  photo: Photo;
  crop: CheckCrop;
  /** Called when a drag ends, not during it. */
  onChange: (crop: CheckCrop) => void;
}

/** The photo, filling the available space, with the check's outline over it. */
export function CropEditor(props: CropEditorProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View
      role="group"
      aria-label="Crop"
      onLayout={(event) => setViewport(event.nativeEvent.layout)}
      style={styles.viewport}
    >
      {viewport && <MeasuredCropEditor {...props} viewport={viewport} />}
    </View>
  );
}

function MeasuredCropEditor({
  photo,
  crop,
  viewport,
  onChange,
}: CropEditorProps & { viewport: Size }): ReactElement {
  const colors = useColors();
  const [draggedCrop, setDraggedCrop] = useState<CheckCrop | null>(null);
  const { scale, origin } = layOutPhoto(crop, viewport);
  const corners = translateCorners(scaleCorners((draggedCrop ?? crop).corners, scale), origin);
  const checkPath = `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
  const viewportPath = `M0 0H${viewport.width}V${viewport.height}H0Z`;
  // The frame is no taller than the photo, so that it rounds the photo's corners.
  const frameStyle = {
    top: Math.max(0, origin.y),
    bottom: Math.max(0, viewport.height - origin.y - crop.height * scale),
    backgroundColor: colors.surface,
  };
  // The image is laid out unrotated, with the same center as the rotated photo.
  const imageStyle = {
    left: origin.x + ((crop.width - photo.width) * scale) / 2,
    top: origin.y + ((crop.height - photo.height) * scale) / 2,
    width: photo.width * scale,
    height: photo.height * scale,
    transform: [{ rotate: `${crop.rotationDegrees}deg` }],
  };

  function applyOffset(cornerIndex: number, { x, y }: Point): CheckCrop {
    return moveCorner(crop, cornerIndex, { x: x / scale, y: y / scale });
  }

  return (
    <>
      <View aria-hidden style={[styles.frame, frameStyle]}>
        <View style={{ top: -frameStyle.top, height: viewport.height }}>
          <Image source={{ uri: photo.uri }} style={[styles.image, imageStyle]} />
          <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
            <Path d={viewportPath + checkPath} fill={colors.shadow} fillRule="evenodd" />
            <Path d={checkPath} fill="none" stroke={colors.primary} strokeWidth={2} />
          </Svg>
        </View>
      </View>
      {corners.map((position, index) => (
        <CornerHandle
          key={index}
          label={`${CORNER_LABELS[index]} corner`}
          position={position}
          onDrag={(offset) => setDraggedCrop(applyOffset(index, offset))}
          onMove={(offset) => {
            setDraggedCrop(null);
            onChange(applyOffset(index, offset));
          }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, minHeight: 150, marginHorizontal: SIDE_MARGIN },
  frame: { position: 'absolute', left: 0, right: 0, overflow: 'hidden', borderRadius: radii.card },
  image: { position: 'absolute' },
});
