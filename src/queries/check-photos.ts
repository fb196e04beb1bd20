import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/api/context';
import { postImageAnalysis } from '@/api/deposit-requests';
import { hasErrorCode } from '@/api/errors';
import type { Schemas } from '@/api/types';
import type { Photo } from '@/device/camera';
import { useDependencies } from '@/device/dependencies';
import type { EditedImage, ImageEditor } from '@/device/image-editor';
import { findCropProblem, scaleCorners, scaleToWidth, type CheckCrop } from '@/domain/check-crop';
import {
  detectCheckCornersInJpeg,
  DETECTION_THUMBNAIL_WIDTH,
  type Corners,
} from '@/domain/check-detection';
import { planUpload } from '@/domain/crop-region';
import type { CheckSide } from '@/domain/deposit-draft';
import { createTaskQueue } from '@/storage/task-queue';
import { useIsOffline } from '@/store/connectivity';

import type { DataQuery } from './data-query';

/** The image to upload. `analysis` and `rejectionMessage` are both null if the server gave none. */
export interface PreparedPhoto extends EditedImage {
  corners: Corners;
  analysis: Schemas['ImageAnalysis'] | null;
  rejectionMessage: string | null;
}

/** Returns the check's corners in pixels of `photo`, or null when it shows no check's outline. */
export async function detectCorners(
  imageEditor: ImageEditor,
  photo: Photo,
): Promise<Corners | null> {
  const size = scaleToWidth(photo, DETECTION_THUMBNAIL_WIDTH);
  const thumbnail = await imageEditor.editImage(photo.uri, { size });
  const corners = detectCheckCornersInJpeg(thumbnail.jpeg);
  return corners && scaleCorners(corners, photo.width / thumbnail.width);
}

/** Crops `photo` and has the server analyze it. Has no data while `crop` has a problem. */
export function usePreparedPhoto(
  side: CheckSide,
  photo: Photo,
  crop: CheckCrop,
): DataQuery<PreparedPhoto> {
  const api = useApi();
  const { imageEditor } = useDependencies();
  const isOffline = useIsOffline();
  // An edit decodes the whole photo, about 50 MB a copy, and cannot be cancelled once started.
  const [enqueueEdit] = useState(createTaskQueue);

  async function preparePhoto(signal: AbortSignal): Promise<PreparedPhoto> {
    const { corners, ...edits } = planUpload(crop);
    const { rotationDegrees } = crop;
    const image = await enqueueEdit(() => {
      if (signal.aborted) throw new Error('crop changed before its edit started');
      return imageEditor.editImage(photo.uri, { rotationDegrees, ...edits });
    });
    const unanalyzedPhoto = { ...image, corners, analysis: null, rejectionMessage: null };
    if (isOffline) return unanalyzedPhoto;
    try {
      const analysis = await postImageAnalysis(api, image.jpeg, { side, corners }, signal);
      return { ...unanalyzedPhoto, analysis };
    } catch (error) {
      // Submission repeats the analysis, so no other failure stops capture.
      if (!hasErrorCode(error, 'image_rejected')) return unanalyzedPhoto;
      return { ...unanalyzedPhoto, rejectionMessage: error.body.message };
    }
  }

  return useQuery({
    queryKey: ['prepared-photo', side, photo.uri, crop],
    queryFn: ({ signal }) => preparePhoto(signal),
    enabled: findCropProblem(crop) === null,
    staleTime: Infinity,
    gcTime: 0,
  });
}
