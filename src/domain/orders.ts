import type { Schemas } from '@/api/types';

import { isInRange, shiftDate, type DateRange } from './date-ranges';
import { formatIsoDate } from './dates';
import { computePercent } from './numbers';

type Order = Schemas['Order'];

export const ORDER_TYPES: readonly Schemas['OrderType'][] = ['Market', 'Limit', 'Stop'];

export interface OrderCriteria {
  range: DateRange;
  orderType: Schemas['OrderType'] | undefined;
}

export function isOpenOrder({ status }: Order): boolean {
  return status === 'Open' || status === 'PartiallyFilled';
}

/** Returns open orders first. One placed before `range` is included, since it can still fill. */
export function filterOrders(
  orders: readonly Order[],
  { range, orderType }: OrderCriteria,
): Order[] {
  const matches = orders.filter(
    (order) =>
      (orderType === undefined || order.orderType === orderType) &&
      isInRange(formatIsoDate(order.placedAt), isOpenOrder(order) ? { to: range.to } : range),
  );
  return [...matches.filter(isOpenOrder), ...matches.filter((order) => !isOpenOrder(order))];
}

/** The Eastern dates, by which the server selects orders, that cover the phone's local `range`. */
export function widenToEasternDates({ from, to }: DateRange): DateRange {
  return { from: from && shiftDate(from, -1), to: to && shiftDate(to, 1) };
}

/** A whole percentage that is 0 only when nothing has filled, and 100 only when everything has. */
export function computeFillPercent({ filledQty, quantity }: Order): number {
  const percent = computePercent(Number(filledQty), Number(quantity)) ?? 0;
  if (percent === 0) return 0;
  if (Number(filledQty) >= Number(quantity)) return 100;
  return Math.min(99, Math.max(1, Math.round(percent)));
}
