import { buildAccount, buildClient } from '@dev/fake-api/responses/clients';
import { buildDeposit } from '@dev/fake-api/responses/deposits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, device, launchSignedIn } from '@tests/support/application';
import { buildAllocation } from '@tests/support/drafts';

import { listFiles, pressButton, readStoredDraft, resumeDraft, typeText } from './support';

const incompleteAllocations = [
  buildAllocation({ amountText: '300' }),
  buildAllocation({ accountId: '21', numberLast4: '1184', amountText: '150' }),
];

describe('amounts', () => {
  test('a chosen account receives the check amount', async () => {
    await launchSignedIn('/deposit-check');
    await typeText('Check amount', '$500');
    await pressButton('Add account');

    await fireEvent.press(await screen.findByRole('checkbox', { name: /4821/ }));
    await pressButton('Done');

    expect(screen.getByLabelText(/Amount for .* 4821/)).toHaveDisplayValue('500');
  });

  test('an amount typed with a decimal comma is formatted on blur', async () => {
    await launchSignedIn('/deposit-check');
    await typeText('Check amount', '1250,5');

    await fireEvent(screen.getByLabelText('Check amount'), 'blur');

    expect(screen.getByLabelText('Check amount')).toHaveDisplayValue('$1,250.50');
  });

  test('a focused amount is not selected again during typing', async () => {
    await resumeDraft();

    await fireEvent(screen.getByLabelText('Check amount'), 'focus');

    expect(screen.getByLabelText('Check amount')).toHaveProp('selectTextOnFocus', false);
  });

  test('the unallocated amount is shown', async () => {
    await resumeDraft({ allocations: incompleteAllocations });

    expect(screen.getByText('$50.00 left')).toBeOnTheScreen();
  });

  test('Review refuses a wrong total before it asks for photos', async () => {
    await resumeDraft({ allocations: incompleteAllocations, photos: { front: null, back: null } });

    await pressButton('Review');

    expect(await screen.findByRole('alert')).toHaveTextContent('Allocations must total 500.00.');
    expect(device.camera.isPermissionGranted).toBe(false);
  });

  test('correcting an amount clears the error', async () => {
    await resumeDraft({ allocations: incompleteAllocations });
    await pressButton('Review');
    await screen.findByRole('alert');

    await typeText(/Amount for .* 1184/, '200');

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  test('an IRA offers the tax years from the server', async () => {
    await launchSignedIn('/deposit-check?accountId=12');
    await pressButton(/Choose deposit type/);

    await fireEvent.press(await screen.findByRole('radio', { name: 'Contribution for 2025' }));

    await screen.findByText(/Draft saved/);
    expect((await readStoredDraft()).allocations).toMatchObject([
      { accountId: '12', contributionType: 'Contribution', taxYear: 2025 },
    ]);
  });

  test('an IRA offers the current tax year without the server', async () => {
    api.fail('GET /deposits/schedule', 'disconnect');
    await launchSignedIn('/deposit-check?accountId=12');

    await pressButton(/Choose deposit type/);

    const name = `Contribution for ${new Date().getFullYear()}`;
    expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
  });
});

describe('account picker', () => {
  test('a restricted account is disabled and shows its reason', async () => {
    await launchSignedIn('/deposit-check');

    await pressButton('Add account');

    const option = await screen.findByRole('checkbox', { name: /3359/ });
    expect(option).toBeDisabled();
    expect(option).toHaveTextContent(/Trustee certification has expired/);
  });

  test('a sixth account cannot be chosen', async () => {
    const accounts = [...'123456'].map((id) => buildAccount({ id, numberLast4: `000${id}` }));
    api.respond('GET /clients', { items: [buildClient({ accounts })] });
    await launchSignedIn('/deposit-check?clientId=1');

    for (const { numberLast4 } of accounts.slice(0, 5)) {
      await fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(numberLast4) }));
    }

    expect(screen.getByRole('checkbox', { name: /0006/ })).toBeDisabled();
  });

  test('a client with several eligible accounts opens the picker on them', async () => {
    await launchSignedIn('/deposit-check?clientId=1');

    expect(await screen.findByLabelText('Search accounts')).toHaveDisplayValue('Margaret Alvarez');
    expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
  });

  test('a client’s only eligible account is preselected', async () => {
    await launchSignedIn('/deposit-check?clientId=2');

    expect(await screen.findByLabelText(/Amount for .* 1184/)).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('a half-typed amount survives a restart', async () => {
    await launchSignedIn('/deposit-check');
    await typeText('Check amount', '12.');
    await screen.findByText(/Draft saved/);
    await screen.unmount();

    await launchSignedIn(`/deposit-check?draftId=${(await readStoredDraft()).id}`);

    expect(await screen.findByLabelText('Check amount')).toHaveDisplayValue('$12.');
  });

  test('a draft that is emptied is deleted', async () => {
    await launchSignedIn('/deposit-check');
    await typeText('Check amount', '5');
    await screen.findByText(/Draft saved/);

    await typeText('Check amount', '$');

    await screen.findByText('Up to $50,000.00');
    expect(await readStoredDraft()).toBeUndefined();
  });

  test('a failed save is shown and can be repeated', async () => {
    await resumeDraft();
    const setItem = jest.spyOn(device.keyValueStore, 'setItem');
    setItem.mockRejectedValue(new Error('Disk is full'));
    await typeText('Check amount', '750');
    await screen.findByText('Draft not saved');
    setItem.mockRestore();

    await pressButton('Save again');

    await screen.findByText(/Draft saved/);
    expect((await readStoredDraft()).checkAmountText).toBe('750');
  });

  test('a confirmed discard deletes the draft and its images', async () => {
    await resumeDraft();
    await pressButton('Discard draft');

    await pressButton('Yes, discard');

    await screen.findByRole('heading', { name: 'Clients' });
    expect(await readStoredDraft()).toBeUndefined();
    expect(await listFiles('documents')).toEqual([]);
  });

  test('a draft that no longer exists says so', async () => {
    await launchSignedIn('/deposit-check?draftId=missing');

    expect(await screen.findByText('This draft is gone')).toBeOnTheScreen();
  });
});

describe('resubmitting a rejected deposit', () => {
  const deposit = buildDeposit({ status: 'Rejected' });

  beforeEach(async () => {
    api.respond('GET /deposits/{deposit_id}', deposit);
    await launchSignedIn(`/deposit-check?resubmitDepositId=${deposit.id}`);
    await typeText('Check amount', '900');
    await screen.findByText(/Draft saved/);
  });

  test('copies its account', async () => {
    const { allocations } = await readStoredDraft();

    expect(allocations[0].accountId).toBe(deposit.allocations[0].accountId);
  });

  test('uses a new idempotency key', async () => {
    expect((await readStoredDraft()).id).not.toBe(deposit.idempotencyKey);
  });
});
