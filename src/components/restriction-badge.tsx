import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { RESTRICTION_LABELS } from '@/domain/accounts';
import type { Tone } from '@/theme/palettes';

import { StatusBadge } from './ui/status-badge';

type RestrictionType = Schemas['RestrictionType'];

export function getRestrictionTone(type: RestrictionType): Tone {
  return type === 'Frozen' ? 'error' : 'warning';
}

export function RestrictionBadge({ type }: { type: RestrictionType }): ReactElement | null {
  if (type === 'None') return null;
  return (
    <StatusBadge icon="lock" label={RESTRICTION_LABELS[type]} tone={getRestrictionTone(type)} />
  );
}
