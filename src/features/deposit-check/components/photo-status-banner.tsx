import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { formatMaskedNumber } from '@/domain/accounts';
import type { CropProblem } from '@/domain/check-crop';
import type { CheckSide } from '@/domain/deposit-draft';
import type { PreparedPhoto } from '@/queries/check-photos';
import type { DataQuery } from '@/queries/data-query';

import { describeWarning } from '../labels';

type PhotoStatus = ComponentProps<typeof Banner>;

const CROP_PROBLEM_STATUSES: Record<CropProblem, PhotoStatus> = {
  invalidCorners: {
    tone: 'error',
    title: 'The crop doesn’t outline a check',
    message: 'Move each corner onto a corner of the check.',
  },
  sideways: {
    tone: 'warning',
    title: 'The check is sideways',
    message: 'Rotate it until it lies across the screen.',
  },
  undersized: {
    tone: 'error',
    title: 'The check is too small',
    message: 'Widen the crop, or retake it from closer up.',
  },
};

interface PhotoStatusBannerProps {
  side: CheckSide;
  cropProblem: CropProblem | null;
  photoQuery: DataQuery<PreparedPhoto>;
  checkNumber: string | null;
  onEditCheckNumber: () => void;
}

function getPhotoStatus(props: PhotoStatusBannerProps): PhotoStatus {
  const { side, cropProblem, photoQuery, checkNumber, onEditCheckNumber } = props;
  if (cropProblem) return CROP_PROBLEM_STATUSES[cropProblem];
  if (photoQuery.error) {
    return { tone: 'error', title: 'Couldn’t prepare this photo', message: 'Retake it.' };
  }
  if (!photoQuery.data) {
    const message = 'Looking for blur, glare and shadows.';
    return { tone: 'neutral', icon: 'line-scan', title: 'Checking the photo…', message };
  }

  const { analysis, rejectionMessage } = photoQuery.data;
  if (rejectionMessage) {
    return { tone: 'error', title: 'This photo can’t be used', message: rejectionMessage };
  }
  if (!analysis) {
    const message = 'Make sure it’s sharp. It will be checked when you submit.';
    return { tone: 'neutral', title: 'Not checked yet', message };
  }

  const { micr, warnings } = analysis;
  const checkDetails = [
    checkNumber && `Check ${checkNumber}`,
    micr && `bank account ${formatMaskedNumber(micr.accountLast4)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const action =
    side === 'front'
      ? { label: checkNumber ? 'Edit' : 'Add number', onPress: onEditCheckNumber }
      : undefined;
  if (warnings.length === 0) {
    const message = checkDetails || 'Ready to use.';
    return { tone: 'success', title: 'Clear and readable', message, action };
  }
  const lines = [...warnings.map((warning) => describeWarning(warning, side)), checkDetails];
  return {
    tone: 'warning',
    title: 'Worth a second look',
    message: lines.join('\n').trim(),
    action,
  };
}

/** What the crop rules and the server's analysis say about the photo. */
export function PhotoStatusBanner(props: PhotoStatusBannerProps): ReactElement {
  const status = getPhotoStatus(props);
  // `Banner` announces its own errors.
  useAnnouncement(status.tone === 'error' ? null : `${status.title}. ${status.message}`);
  return <Banner {...status} />;
}
