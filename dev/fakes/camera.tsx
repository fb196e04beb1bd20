import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Camera, Photo, ViewfinderProps } from '@/device/camera';
import type { CheckSide } from '@/domain/deposit-draft';

import type { FakeDisk } from './disk';

export interface FakeCamera extends Camera {
  isPermissionGranted: boolean;
  /** Whether the advisor accepts the system prompt. */
  isPromptAccepted: boolean;
  /** Images that the next viewfinders show instead of a sample check, as data or CORS URLs. */
  queuedImageUris: string[];
  /** Produces what the camera sees. The preview replaces it with one that has real pixels. */
  loadPhoto(side: CheckSide, queuedImageUri: string | undefined): Promise<Photo>;
}

export function createFakeCamera(disk: FakeDisk): FakeCamera {
  function Viewfinder({ ref, side, onReady, onError }: ViewfinderProps): ReactElement | null {
    const [photo, setPhoto] = useState<Photo>();
    const showPhoto = useEffectEvent((loadedPhoto: Photo) => {
      setPhoto(loadedPhoto);
      onReady();
    });
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      camera.loadPhoto(side, camera.queuedImageUris.shift()).then(
        (loadedPhoto) => showPhoto(loadedPhoto),
        () => reportError(),
      );
    }, [side]);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        if (!photo || !camera.isPermissionGranted) throw new Error('Camera is not running');
        await disk.write(`photo-cache/${crypto.randomUUID()}.jpg`, 'unencrypted photo');
        return photo;
      },
    }));

    if (!photo) return null;
    return (
      <Image
        aria-label={`Camera view for the ${side} of the check`}
        source={{ uri: photo.uri }}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const camera: FakeCamera = {
    isPermissionGranted: false,
    isPromptAccepted: true,
    queuedImageUris: [],
    loadPhoto: async (_side, uri = `file:///Camera/${crypto.randomUUID()}.jpg`) => ({
      uri,
      width: 3024,
      height: 4032,
    }),
    hasPermission: async () => camera.isPermissionGranted,
    async requestPermission() {
      camera.isPermissionGranted ||= camera.isPromptAccepted;
      return camera.isPermissionGranted;
    },
    Viewfinder,
  };
  return camera;
}
