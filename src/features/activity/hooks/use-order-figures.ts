import type { Schemas } from '@/api/types';
import { useAmountMask } from '@/components/ui/amount-mask';
import { formatDecimal, formatPrice } from '@/domain/numbers';

interface OrderFigures {
  /** "Sell 50 NVDA" */
  instruction: string;
  /** "Limit $139.75" or "Market" */
  terms: string;
  /** "20 of 50 filled" */
  fill: string;
  quantity: string;
  limitPrice: string | null;
  stopPrice: string | null;
}

/** An order's figures as text, masked while amounts are hidden. */
export function useOrderFigures(order: Schemas['Order']): OrderFigures {
  const maskAmount = useAmountMask();
  const quantity = maskAmount(formatDecimal(order.quantity));
  const limitPrice = order.limitPrice && maskAmount(formatPrice(order.limitPrice));
  const stopPrice = order.stopPrice && maskAmount(formatPrice(order.stopPrice));
  const prices = [stopPrice && `Stop ${stopPrice}`, limitPrice && `Limit ${limitPrice}`];
  return {
    instruction: `${order.side} ${quantity} ${order.symbol}`,
    terms: prices.filter(Boolean).join(' · ') || order.orderType,
    fill: `${maskAmount(formatDecimal(order.filledQty))} of ${quantity} filled`,
    quantity,
    limitPrice,
    stopPrice,
  };
}
