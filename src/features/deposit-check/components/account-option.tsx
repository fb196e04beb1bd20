import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { RestrictionBadge } from '@/components/restriction-badge';
import { useAmountMask, useFreeTextMask } from '@/components/ui/amount-mask';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SecondaryText } from '@/components/ui/text';
import { formatAccountName, isRestricted } from '@/domain/accounts';
import { getIneligibilityReason } from '@/domain/deposit-rules';
import { formatCents, parseCents } from '@/domain/money';

interface AccountOptionProps {
  account: Schemas['Account'];
  isSelected: boolean;
  isSelectionFull: boolean;
  onPress: () => void;
}

export function AccountOption({
  account,
  isSelected,
  isSelectionFull,
  onPress,
}: AccountOptionProps): ReactElement {
  const maskAmount = useAmountMask();
  const maskFreeText = useFreeTextMask();
  const ineligibilityReason = getIneligibilityReason(account);
  const unselectedIcon = ineligibilityReason ? 'cancel' : 'checkbox-blank-outline';
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      disabled={!isSelected && (ineligibilityReason !== null || isSelectionFull)}
      onPress={onPress}
      leading={
        <Icon
          name={isSelected ? 'checkbox-marked' : unselectedIcon}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
      }
      isLeadingRequired
      title={formatAccountName(account)}
      values={isRestricted(account) && <RestrictionBadge type={account.restriction.type} />}
    >
      <SecondaryText>
        {ineligibilityReason
          ? maskFreeText(ineligibilityReason)
          : maskAmount(formatCents(parseCents(account.totalValue)))}
      </SecondaryText>
    </ListRow>
  );
}
