import type { Schemas } from '@/api/types';
import { useAmountMask } from '@/components/ui/amount-mask';
import { formatDecimal, formatPrice, UNKNOWN_VALUE } from '@/domain/numbers';

/** A position's quantity and price as text, masked while amounts are hidden. */
export function usePositionFigures({ quantity, price }: Schemas['Position']): {
  quantity: string;
  price: string;
} {
  const maskAmount = useAmountMask();
  return {
    quantity: quantity === null ? UNKNOWN_VALUE : maskAmount(formatDecimal(quantity)),
    price: price === null ? UNKNOWN_VALUE : maskAmount(formatPrice(price)),
  };
}
