import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { HeaderButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { Touchable } from '@/components/ui/touchable';
import type { Photo, ViewfinderHandle } from '@/device/camera';
import { useDependencies } from '@/device/dependencies';
import type { Corners } from '@/domain/check-detection';
import type { CheckSide } from '@/domain/deposit-draft';
import { detectCorners } from '@/queries/check-photos';
import { useAdvisor } from '@/store/session';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { useCameraPermission } from '../hooks/use-camera-permission';
import { GuideFrame } from './guide-frame';

const SHUTTER_SIZE = 72;

export interface CapturedPhoto {
  photo: Photo;
  detectedCorners: Corners | null;
}

interface CameraPanelProps {
  side: CheckSide;
  onCapture: (capturedPhoto: CapturedPhoto) => void;
}

export function CameraPanel(props: CameraPanelProps): ReactElement | null {
  const { linking } = useDependencies();
  const isPermissionGranted = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (isPermissionGranted === null) return null;
  if (!isPermissionGranted) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title="Allow camera access"
        message="Repbook needs the camera to photograph the check. Turn it on in Settings, then come back."
        action={{ label: 'Open Settings', onPress: () => void linking.openSettings() }}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        tone="error"
        title="The camera didn’t start"
        message="Close any other app that is using it."
        action={{ label: 'Try again', onPress: () => setHasCameraFailed(false) }}
      />
    );
  }
  return <LiveCamera {...props} onError={() => setHasCameraFailed(true)} />;
}

function LiveCamera({
  side,
  onCapture,
  onError,
}: CameraPanelProps & { onError: () => void }): ReactElement {
  const colors = useColors();
  const { camera, fileStore, haptics, imageEditor } = useDependencies();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const captureMutation = useMutation({
    async mutationFn(viewfinder: ViewfinderHandle) {
      const photo = await viewfinder.takePhoto();
      return { photo, detectedCorners: await detectCorners(imageEditor, photo) };
    },
    onSettled() {
      // Leaving the step clears the cache, but a photo in progress is written after that.
      if (!viewfinderRef.current) void fileStore.clearPhotoCache();
    },
  });

  function takePhoto(): void {
    if (!viewfinderRef.current) return;
    haptics.playSelection();
    captureMutation.mutate(viewfinderRef.current, { onSuccess: (result) => onCapture(result) });
  }

  return (
    <>
      <View style={[styles.viewfinder, { backgroundColor: colors.surface }]}>
        <camera.Viewfinder
          ref={viewfinderRef}
          side={side}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        <GuideFrame />
      </View>
      {captureMutation.isError ? (
        <Banner tone="error" message="Couldn’t take the photo. Try again." />
      ) : (
        <CaptureInstructions side={side} />
      )}
      <View style={styles.controls}>
        <View style={styles.spacer} />
        <Touchable
          aria-label="Take photo"
          disabled={!isReady || captureMutation.isPending}
          onPress={takePhoto}
          style={[styles.shutter, { borderColor: colors.onSurface }]}
        >
          <View
            style={[
              styles.shutterCenter,
              { backgroundColor: isReady ? colors.onSurface : colors.outline },
            ]}
          >
            {captureMutation.isPending && (
              <ActivityIndicator aria-hidden color={colors.background} />
            )}
          </View>
        </Touchable>
        <HeaderButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
          isActive={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

function CaptureInstructions({ side }: { side: CheckSide }): ReactElement {
  const { endorsement } = useAdvisor().policy;
  if (side === 'back') {
    return (
      <Banner
        tone="primary"
        icon="draw-pen"
        title="Endorse the back first"
        message={`Below the signature, write “${endorsement}”.`}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon="crop-free"
      title="Fit the check in the frame"
      message="Lay it flat on a dark surface, in even light."
    />
  );
}

const styles = StyleSheet.create({
  // iOS crops the photo to the viewfinder, so it must be taller than the guide frame.
  viewfinder: { flex: 1, minHeight: 200, overflow: 'hidden', borderRadius: radii.card },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    marginTop: spacing.xs,
  },
  spacer: { width: sizes.touchTarget },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  shutterCenter: { flex: 1, justifyContent: 'center', borderRadius: radii.pill },
});
