import type { ReactElement } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { updatePreferences } from '@/store/preferences';

import { useAreAmountsMasked } from './ui/amount-mask';
import { HeaderButton } from './ui/buttons';

export function MaskAmountsButton(): ReactElement {
  const dispatch = useAppDispatch();
  const areAmountsMasked = useAreAmountsMasked();
  return (
    <HeaderButton
      icon={areAmountsMasked ? 'eye-off-outline' : 'eye-outline'}
      label={areAmountsMasked ? 'Show amounts' : 'Hide amounts'}
      isActive={areAmountsMasked}
      onPress={() => void dispatch(updatePreferences({ areAmountsMasked: !areAmountsMasked }))}
    />
  );
}
