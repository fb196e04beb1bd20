import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';

import type { IconName } from './ui/icon';
import { IconTile } from './ui/icon-tile';

type Registration = Schemas['Registration'];

const REGISTRATION_ICONS: Record<Registration, IconName> = {
  Individual: 'account-outline',
  Joint: 'account-multiple-outline',
  IRA: 'piggy-bank-outline',
  Roth: 'sprout-outline',
  Trust: 'shield-account-outline',
};

export function RegistrationTile({ registration }: { registration: Registration }): ReactElement {
  return <IconTile icon={REGISTRATION_ICONS[registration]} />;
}
