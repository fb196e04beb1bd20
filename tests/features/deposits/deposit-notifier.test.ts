import { buildDeposit } from '@dev/fake-api/responses/deposits';
import { createFakeCrashReporter } from '@dev/fakes/crash-reporter';
import { createMemoryDisk } from '@dev/fakes/disk';
import { createFakeKeyValueStore } from '@dev/fakes/key-value-store';
import { createFakeNotifications } from '@dev/fakes/notifications';
import { waitFor } from '@testing-library/react-native';

import { createDepositNotifier } from '@/features/deposits/deposit-notifier';

let device;
let notifier;

beforeEach(() => {
  device = {
    crashReporter: createFakeCrashReporter(),
    keyValueStore: createFakeKeyValueStore(createMemoryDisk()),
    notifications: createFakeNotifications(),
  };
  notifier = createDepositNotifier(device, '1');
});

test.each(['Submitted', 'Cancelled'])('the advisor’s own %s shows no notification', (status) => {
  notifier.notifyStatus({ reference: 'DEP-1', status });

  expect(device.notifications.shownNotifications).toEqual([]);
});

test('a repeated event shows one notification', () => {
  notifier.notifyStatus({ reference: 'DEP-1', status: 'Accepted' });
  notifier.notifyStatus({ reference: 'DEP-1', status: 'Accepted' });

  expect(device.notifications.shownNotifications).toHaveLength(1);
});

test('a failure to show a notification is reported', async () => {
  const error = new Error('Notification service unavailable');
  device.notifications.showNotification = () => Promise.reject(error);

  notifier.notifyStatus({ reference: 'DEP-1', status: 'Accepted' });

  await waitFor(() => expect(device.crashReporter.reportedErrors).toEqual([error]));
});

test('nothing counts as changed at the first sign-in on a phone', async () => {
  expect(await notifier.takeChangedDeposits([buildDeposit()])).toEqual([]);
});

test('only a deposit updated since the previous call counts as changed', async () => {
  const updatedDeposit = buildDeposit({ id: '72', updatedAt: '2026-03-03T14:00:00Z' });
  await notifier.takeChangedDeposits([buildDeposit()]);

  const changedDeposits = await notifier.takeChangedDeposits([updatedDeposit, buildDeposit()]);

  expect(changedDeposits).toEqual([updatedDeposit]);
});

test('a second advisor does not inherit the first advisor’s change time', async () => {
  await notifier.takeChangedDeposits([]);

  expect(await createDepositNotifier(device, '2').takeChangedDeposits([buildDeposit()])).toEqual(
    [],
  );
});
