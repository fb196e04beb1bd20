import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/theme/palettes';

export const STATUS_STYLES: Record<Schemas['DepositStatus'], { icon: IconName; tone: Tone }> = {
  Submitted: { icon: 'send-outline', tone: 'primary' },
  UnderReview: { icon: 'clock-outline', tone: 'warning' },
  Accepted: { icon: 'check', tone: 'success' },
  Rejected: { icon: 'alert-outline', tone: 'error' },
  Cancelled: { icon: 'close', tone: 'neutral' },
};
