import type { ComponentType, Ref } from 'react';

import type { CheckSide } from '@/domain/deposit-draft';

/** An unencrypted file, which `FileStore.clearPhotoCache` deletes. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface ViewfinderHandle {
  takePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  side: CheckSide;
  isTorchOn: boolean;
  /** `takePhoto` rejects until this has been called. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, unless the system no longer allows one. */
  requestPermission(): Promise<boolean>;
  /** The rear camera's live view. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
