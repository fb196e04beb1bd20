import type { Schemas } from '@/api/types';
import type { Dependencies } from '@/device/dependencies';
import type { DepositStatusEvent } from '@/device/socket';
import { DEPOSIT_STATUS_LABELS, getLastChangeTime, isBackOfficeStatus } from '@/domain/deposits';

export interface DepositNotifier {
  /** Shows a back-office decision, once. It includes only the reference and the status. */
  notifyStatus(event: DepositStatusEvent): void;
  /** Returns the deposits that changed since the previous call on this phone, even before a lock. */
  takeChangedDeposits(deposits: readonly Schemas['Deposit'][]): Promise<Schemas['Deposit'][]>;
}

export function createDepositNotifier(
  { crashReporter, keyValueStore, notifications }: Dependencies,
  advisorId: string,
): DepositNotifier {
  const storageKey = `last-deposit-change.v1.${advisorId}`;
  const notifiedEvents = new Set<string>();

  return {
    notifyStatus({ reference, status }) {
      const eventKey = `${reference} ${status}`;
      if (!isBackOfficeStatus(status) || notifiedEvents.has(eventKey)) return;
      notifiedEvents.add(eventKey);
      const title = `Deposit ${DEPOSIT_STATUS_LABELS[status].toLowerCase()}`;
      notifications
        .showNotification({ id: reference, title, body: reference })
        .catch(crashReporter.reportError);
    },

    async takeChangedDeposits(deposits) {
      const storedTime = await keyValueStore.getItem(storageKey);
      const previousTime = Number(storedTime);
      const lastChangeTime = Math.max(previousTime, getLastChangeTime(deposits));
      await keyValueStore.setItem(storageKey, String(lastChangeTime));
      // The first sign-in on a phone would otherwise announce every past decision.
      if (storedTime === null) return [];
      return deposits.filter((deposit) => Date.parse(deposit.updatedAt) > previousTime);
    },
  };
}
