import type { Schemas } from '@/api/types';
import { useFreeTextMask } from '@/components/ui/amount-mask';
import { parseOptionalCents, type Cents } from '@/domain/money';
import type { ColorRole } from '@/theme/palettes';

interface ActivityFigures {
  /** With its quantities and prices masked while amounts are hidden. */
  description: string;
  amountProps: { cents: Cents | null; isChange: true; color: ColorRole };
}

export function useActivityFigures(activity: Schemas['Activity']): ActivityFigures {
  const maskFreeText = useFreeTextMask();
  const cents = parseOptionalCents(activity.amount);
  // Money that leaves the account is not a loss, so it has a sign but no color.
  const color = cents !== null && cents > 0 ? 'gain' : 'onSurface';
  return {
    description: maskFreeText(activity.description),
    amountProps: { cents, isChange: true, color },
  };
}
