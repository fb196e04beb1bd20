import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { getRestrictionTone } from '@/components/restriction-badge';
import { useFreeTextMask } from '@/components/ui/amount-mask';
import { Banner } from '@/components/ui/banner';
import { RESTRICTION_LABELS } from '@/domain/accounts';
import { formatDate } from '@/domain/dates';

export function RestrictionBanner({
  type,
  reason,
  since,
}: Schemas['Restriction']): ReactElement | null {
  const maskFreeText = useFreeTextMask();
  if (type === 'None') return null;
  const label = RESTRICTION_LABELS[type];
  return (
    <Banner
      tone={getRestrictionTone(type)}
      icon="lock-outline"
      title={since ? `${label} · since ${formatDate(since)}` : label}
      message={reason && maskFreeText(reason)}
    />
  );
}
