import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../camera';

// On Android, `skipProcessing` and `exif` would each leave the photo unrotated.
const PICTURE_OPTIONS = { quality: 0.95, shutterSound: false };

function Viewfinder({ ref, side, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto requires a mounted Viewfinder');
      const { uri, width, height } = await cameraRef.current.takePictureAsync(PICTURE_OPTIONS);
      return { uri, width, height };
    },
  }));

  // `autofocus` stays unset: its value "on" focuses once and then locks.
  return (
    <CameraView
      ref={cameraRef}
      accessible
      aria-label={`Camera view for the ${side} of the check`}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createNativeCamera(): Camera {
  return {
    hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    Viewfinder,
  };
}
