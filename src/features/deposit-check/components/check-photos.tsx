import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  CHECK_SIDE_LABELS,
  CHECK_SIDES,
  type CheckSide,
  type DepositDraft,
} from '@/domain/deposit-draft';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { CheckThumbnail } from './check-thumbnail';

interface CheckPhotosProps {
  draft: DepositDraft;
  isDisabled?: boolean;
  onCapture: (side: CheckSide) => void;
}

/** Both sides of the check: a thumbnail to retake, or a placeholder to capture. */
export function CheckPhotos({ draft, isDisabled, onCapture }: CheckPhotosProps): ReactElement {
  const borderColor = useColors().outline;
  return (
    <View style={styles.photos}>
      {CHECK_SIDES.map((side) => {
        const photo = draft.photos[side];
        return (
          <Touchable
            key={side}
            aria-label={photo ? `Retake ${side}` : `Photograph ${side}`}
            disabled={isDisabled}
            onPress={() => onCapture(side)}
            style={[styles.photo, !photo && [styles.placeholder, { borderColor }]]}
          >
            {photo ? (
              <CheckThumbnail draftId={draft.id} photo={photo} />
            ) : (
              <Icon name="camera-outline" size={26} color="primary" />
            )}
            <Text
              variant={photo ? 'labelMedium' : 'titleSmall'}
              color={isDisabled ? 'onSurfaceVariant' : 'primary'}
              align="center"
            >
              {photo ? `Retake ${side}` : CHECK_SIDE_LABELS[side]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: spacing.md },
  photo: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 88,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.list,
  },
});
