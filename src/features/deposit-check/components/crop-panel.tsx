import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { ActionButton } from '@/components/ui/buttons';
import { SecondaryText } from '@/components/ui/text';
import { createCrop, findCropProblem, rotateCrop } from '@/domain/check-crop';
import type { CheckSide } from '@/domain/deposit-draft';
import { usePreparedPhoto, type PreparedPhoto } from '@/queries/check-photos';
import { spacing } from '@/theme/metrics';

import type { DraftEditor } from '../hooks/use-draft-editor';
import type { CapturedPhoto } from './camera-panel';
import { CheckNumberSheet } from './check-number-sheet';
import { CropEditor } from './crop-editor';
import { PhotoStatusBanner } from './photo-status-banner';

interface CropPanelProps {
  side: CheckSide;
  capturedPhoto: CapturedPhoto;
  editor: DraftEditor;
  onRetake: () => void;
  onSaved: () => void;
}

export function CropPanel({
  side,
  capturedPhoto: { photo, detectedCorners },
  editor,
  onRetake,
  onSaved,
}: CropPanelProps): ReactElement {
  const [crop, setCrop] = useState(() => createCrop(photo, detectedCorners));
  const [correctedCheckNumber, setCorrectedCheckNumber] = useState<string | null>(null);
  const [isEditingCheckNumber, setIsEditingCheckNumber] = useState(false);
  const photoQuery = usePreparedPhoto(side, photo, crop);
  const usablePhoto = photoQuery.data?.rejectionMessage === null ? photoQuery.data : null;
  const checkNumber = correctedCheckNumber ?? usablePhoto?.analysis?.micr?.checkNumber ?? null;
  const saveMutation = useMutation({
    mutationFn: (preparedPhoto: PreparedPhoto) =>
      editor.savePhoto(side, preparedPhoto, side === 'front' ? { checkNumber } : {}),
  });

  return (
    <>
      <CropEditor photo={photo} crop={crop} onChange={setCrop} />
      <SecondaryText align="center">
        {detectedCorners
          ? 'Drag a corner to adjust the crop.'
          : 'Couldn’t find the edges. Drag each corner onto the check.'}
      </SecondaryText>
      {saveMutation.isError ? (
        <Banner tone="error" title="Photo not saved" message="The phone may be out of space." />
      ) : (
        <PhotoStatusBanner
          side={side}
          cropProblem={findCropProblem(crop)}
          photoQuery={photoQuery}
          checkNumber={checkNumber}
          onEditCheckNumber={() => setIsEditingCheckNumber(true)}
        />
      )}
      <View style={styles.secondaryActions}>
        <ActionButton
          label="Retake"
          icon="camera-retake-outline"
          mode="text"
          onPress={onRetake}
          style={styles.secondaryAction}
        />
        <ActionButton
          label="Rotate"
          icon="rotate-right"
          mode="text"
          onPress={() => setCrop(rotateCrop)}
          style={styles.secondaryAction}
        />
      </View>
      <ActionButton
        label="Use photo"
        disabled={!usablePhoto}
        loading={saveMutation.isPending}
        onPress={() => usablePhoto && saveMutation.mutate(usablePhoto, { onSuccess: onSaved })}
      />
      {isEditingCheckNumber && (
        <CheckNumberSheet
          checkNumber={checkNumber}
          onSave={setCorrectedCheckNumber}
          onDismiss={() => setIsEditingCheckNumber(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', marginVertical: -spacing.xs },
  secondaryAction: { flex: 1 },
});
