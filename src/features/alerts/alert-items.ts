import type { Href } from 'expo-router';

import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/icon';
import { formatAccountName } from '@/domain/accounts';
import { countDaysSince, formatShortDate } from '@/domain/dates';
import { summarizeDraft, type DepositDraft } from '@/domain/deposit-draft';
import { asCents, parseOptionalCents, type Cents } from '@/domain/money';
import { formatPercent } from '@/domain/numbers';
import type { Tone } from '@/theme/palettes';

/** An alert in the advisor's words. It states facts and never advises. */
export interface AlertItem {
  id: string;
  needsAction: boolean;
  icon: IconName;
  tone: Tone;
  title: string;
  clientName: string;
  /** The back office's free text, which can contain amounts. */
  reason?: string | null;
  /** Shown in one line, after `reason`. */
  details: string[];
  figure?: { amount: Cents | null; caption?: string };
  href: Href;
}

const RESTRICTION_TITLES: Record<Schemas['RestrictionType'], string> = {
  None: 'Account restricted',
  CloseOnly: 'Account is close only',
  NoDeposits: 'Deposits blocked',
  Frozen: 'Account frozen',
};

export function buildServerItems(alerts: readonly Schemas['Alert'][]): AlertItem[] {
  return alerts.map((alert) => ({
    id: alert.id,
    clientName: alert.clientName,
    ...describeAlert(alert),
  }));
}

/** Returns an item for each draft that was last changed before today. */
export function buildDraftItems(drafts: readonly DepositDraft[], now = Date.now()): AlertItem[] {
  return drafts
    .filter((draft) => countDaysSince(draft.updatedAt, now) > 0)
    .map((draft) => describeDraft(draft, now));
}

function describeAlert(alert: Schemas['Alert']): Omit<AlertItem, 'id' | 'clientName'> {
  const accountName = formatAccountName(alert);
  const date = formatShortDate(alert.date);
  const amount = parseOptionalCents(alert.amount);
  const debit = amount === null ? null : asCents(-amount);
  const buildAccountHref = (params: { tab?: string; segment?: string } = {}): Href => ({
    pathname: '/accounts/[accountId]',
    params: { accountId: alert.accountId, ...params },
  });

  switch (alert.kind) {
    case 'RejectedDeposit':
      return {
        needsAction: true,
        icon: 'alert-outline',
        tone: 'error',
        title: 'Check rejected',
        reason: alert.detail,
        details: [date],
        href: { pathname: '/deposits/[depositId]', params: { depositId: alert.depositId } },
      };
    case 'NewRestriction':
      return {
        needsAction: true,
        icon: 'lock-outline',
        tone: 'warning',
        title: RESTRICTION_TITLES[alert.restrictionType ?? 'None'],
        details: [accountName, date],
        href: buildAccountHref(),
      };
    case 'RejectedOrder':
      return {
        needsAction: true,
        icon: 'close-octagon-outline',
        tone: 'warning',
        title: 'Order rejected',
        details: [`${alert.orderSide} ${alert.symbol}`, accountName, date],
        href: buildAccountHref({ tab: 'activity', segment: 'orders' }),
      };
    case 'LargeWithdrawal': {
      const isPending = alert.activityStatus === 'Pending';
      return {
        needsAction: false,
        icon: 'arrow-up',
        tone: 'neutral',
        title: 'Large withdrawal',
        details: [accountName],
        figure: { amount: debit, caption: isPending ? `Pending · ${date}` : date },
        href: buildAccountHref({ tab: 'activity', segment: isPending ? 'pending' : 'history' }),
      };
    }
    case 'MarginDebit':
      return {
        needsAction: false,
        icon: 'scale-unbalanced',
        tone: 'neutral',
        title: 'Margin debit',
        details: [accountName],
        figure: { amount: debit },
        href: buildAccountHref({ tab: 'balances' }),
      };
    case 'HighCash': {
      const percent = formatPercent(Number(alert.percent), { fractionDigits: 1 });
      return {
        needsAction: false,
        icon: 'cash',
        tone: 'neutral',
        title: 'High cash',
        details: [accountName],
        figure: { amount, caption: `${percent} of account` },
        href: buildAccountHref({ tab: 'balances' }),
      };
    }
  }
}

function describeDraft(draft: DepositDraft, now: number): AlertItem {
  const isFromYesterday = countDaysSince(draft.updatedAt, now) === 1;
  return {
    // Editing a draft changes its facts, so its alert returns after a dismissal.
    id: `draft:${draft.id}:${draft.updatedAt}`,
    needsAction: true,
    icon: 'clock-alert-outline',
    tone: 'warning',
    title: draft.isOutcomeUnknown ? 'Check sent, not confirmed' : 'Check not submitted',
    clientName: summarizeDraft(draft).title,
    details: [
      `Draft from ${isFromYesterday ? 'yesterday' : formatShortDate(draft.updatedAt, now)}`,
    ],
    href: { pathname: '/deposit-check', params: { draftId: draft.id } },
  };
}
