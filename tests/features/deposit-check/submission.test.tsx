import { buildDeposit } from '@dev/fake-api/responses/deposits';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, device, launchSignedIn } from '@tests/support/application';
import { buildPhoto, buildSplitAllocations, storeDraft } from '@tests/support/drafts';

import {
  listFiles,
  openDraftStore,
  parseMetadata,
  pressButton,
  readStoredDraft,
  resumeDraft,
  typeText,
} from './support';

const DAY_MS = 24 * 60 * 60 * 1000;
const deposit = buildDeposit({ idempotencyKey: 'draft-1' });

function respondWithDeposits(items) {
  api.respond('GET /deposits', { items, nextCursor: null });
}

async function openReview(fields) {
  const application = await resumeDraft(fields);
  await pressButton('Review');
  await screen.findByRole('heading', { name: 'Review' });
  return application;
}

async function submitDraft(fields) {
  await openReview(fields);
  await pressButton('Submit $500.00');
}

/** The server never answers the upload, whose timeout is shortened to 300 ms. */
async function submitUntilTimeout() {
  api.fail('POST /deposits', 'hang');
  const application = await openReview();
  application.api.interceptors.request.use((config) =>
    config.data instanceof FormData ? { ...config, timeout: 300 } : config,
  );
  await pressButton('Submit $500.00');
}

describe('review', () => {
  test('shows the server’s processing date', async () => {
    await openReview();

    expect(await screen.findByText('Tue, Mar 3')).toBeOnTheScreen();
  });

  test('shows the firm’s cut-off', async () => {
    await openReview();

    expect(screen.getByText('4:00 PM ET')).toBeOnTheScreen();
  });

  test('a check number can be added', async () => {
    await openReview();
    await pressButton('Add check number');

    await typeText(/Number in the top right/, '1043');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Edit check number 1043' })).toBeOnTheScreen();
  });

  test('warns when the check spans clients', async () => {
    await openReview({ allocations: buildSplitAllocations() });

    expect(screen.getByText('This check is split across 2 clients')).toBeOnTheScreen();
  });
});

describe('submission', () => {
  test('shows the reference', async () => {
    await submitDraft();

    expect(await screen.findByText(deposit.reference)).toBeOnTheScreen();
  });

  test('uploads the decrypted images', async () => {
    await submitDraft();

    await screen.findByText('Deposit submitted');
    const [request] = api.getRequests('POST /deposits');
    expect(request.body).toMatch(/frontImage.*front pixels.*backImage.*back pixels/s);
  });

  test('uploads the metadata', async () => {
    await submitDraft();

    await screen.findByText('Deposit submitted');
    const [request] = api.getRequests('POST /deposits');
    expect(parseMetadata(request)).toMatchObject({
      checkAmount: '500.00',
      allocations: [{ accountId: '11', amount: '500.00' }],
      frontCorners: buildPhoto().corners,
      capturedLat: null,
    });
  });

  test('uploads the coordinates', async () => {
    await submitDraft({ coordinates: { latitude: 37.5, longitude: -122.25 } });

    await screen.findByText('Deposit submitted');
    const [request] = api.getRequests('POST /deposits');
    expect(parseMetadata(request)).toMatchObject({ capturedLat: 37.5, capturedLon: -122.25 });
  });

  test('deletes the draft', async () => {
    await submitDraft();

    await screen.findByText('Deposit submitted');
    expect(await readStoredDraft()).toBeUndefined();
  });

  test('retains the images', async () => {
    await submitDraft();

    await screen.findByText('Deposit submitted');
    expect(await listFiles('documents')).toHaveLength(2);
  });

  test('an upload repeated after a token refresh still has its images', async () => {
    api.fail('POST /deposits', { status: 401, code: 'token_expired' }, 1);

    await submitDraft();

    await screen.findByText('Deposit submitted');
    expect(api.getRequests('POST /deposits')[1].body).toMatch(/front pixels.*back pixels/s);
  });

  test('a double tap sends once', async () => {
    await openReview();
    const button = await screen.findByRole('button', { name: 'Submit $500.00', disabled: false });

    // Within one `act`, nothing renders between the taps.
    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });

    await screen.findByText('Deposit submitted');
    expect(api.getRequests('POST /deposits')).toHaveLength(1);
  });

  test('a tap while offline sends nothing, even after reconnection', async () => {
    await openReview();
    await screen.findByRole('button', { name: 'Submit $500.00', disabled: false });
    await act(() => device.network.setConnected(false));
    await screen.findByText('You can’t submit while offline');
    await fireEvent.press(screen.getByRole('button', { name: 'Submit $500.00' }));

    await act(() => device.network.setConnected(true));

    await screen.findByRole('button', { name: 'Submit $500.00', disabled: false });
    expect(api.getRequests('POST /deposits')).toEqual([]);
    expect(await readStoredDraft()).toMatchObject({ isOutcomeUnknown: false });
  });

  test('a missing image file asks for a retake', async () => {
    await openReview();
    await device.disk.remove((await listFiles('documents'))[1]);

    await pressButton('Submit $500.00');

    expect(await screen.findByText(/The back photo can’t be opened/)).toBeOnTheScreen();
  });
});

describe('refusals', () => {
  test('a refused image leads to that side’s camera', async () => {
    api.fail('POST /deposits', { status: 422, code: 'image_rejected', side: 'back' });
    await submitDraft();

    await pressButton('Retake');

    expect(await screen.findByRole('heading', { name: 'Back of check' })).toBeOnTheScreen();
  });

  test('a refused account leads to the amounts, with the reason', async () => {
    const message = 'The account ending in 4821 is restricted from deposits.';
    api.fail('POST /deposits', { status: 422, code: 'account_restricted', message });
    await submitDraft();

    await pressButton('Fix');

    expect(await screen.findByLabelText('Check amount')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('a refusal keeps the draft, with a known outcome', async () => {
    api.fail('POST /deposits', { status: 409, code: 'duplicate_check' });

    await submitDraft();

    await screen.findByText(/This check has already been deposited\./);
    expect(await readStoredDraft()).toMatchObject({ isOutcomeUnknown: false });
  });

  test('an idempotency conflict shows the existing deposit', async () => {
    api.fail('POST /deposits', { status: 409, code: 'idempotency_conflict' });
    respondWithDeposits([deposit]);

    await submitDraft();

    expect(await screen.findByText('Already submitted')).toBeOnTheScreen();
    expect(screen.getByText(deposit.reference)).toBeOnTheScreen();
  });
});

describe('unknown outcome', () => {
  test.each(['disconnect', { status: 504 }])(
    'after %j, a deposit found by its key is confirmed',
    async (failure) => {
      api.fail('POST /deposits', failure);
      respondWithDeposits([deposit]);

      await submitDraft();

      expect(await screen.findByText('Deposit submitted')).toBeOnTheScreen();
      expect(api.getRequests('POST /deposits')).toHaveLength(1);
    },
  );

  test('after a timeout, a deposit found by its key is confirmed', async () => {
    respondWithDeposits([deposit]);

    await submitUntilTimeout();

    expect(await screen.findByText('Deposit submitted')).toBeOnTheScreen();
    expect(api.getRequests('POST /deposits')).toHaveLength(1);
  });

  test('after a timeout, a draft without a deposit stays marked', async () => {
    await submitUntilTimeout();

    await screen.findByText(/Retrying is safe/);
    expect(await readStoredDraft()).toMatchObject({ isOutcomeUnknown: true });
  });

  test('Retry reuses the idempotency key', async () => {
    api.fail('POST /deposits', 'disconnect', 1);
    await submitDraft();
    await screen.findByText('We don’t know if this went through');

    await pressButton('Retry');

    await screen.findByText('Deposit submitted');
    const keys = api.getRequests('POST /deposits').map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual(['draft-1', 'draft-1']);
  });

  test('the draft is marked before the upload, in case the app is killed', async () => {
    let draftDuringUpload;
    api.respond('POST /deposits', async () => {
      draftDuringUpload = await readStoredDraft();
      return deposit;
    });

    await submitDraft();

    await screen.findByText('Deposit submitted');
    expect(draftDuringUpload.isOutcomeUnknown).toBe(true);
  });

  test('reopening a marked draft finds its deposit and sends nothing', async () => {
    respondWithDeposits([deposit]);
    await storeDraft(openDraftStore(), { isOutcomeUnknown: true });

    await launchSignedIn('/deposit-check?draftId=draft-1');

    expect(await screen.findByText('Already submitted')).toBeOnTheScreen();
    expect(api.getRequests('POST /deposits')).toEqual([]);
  });
});

test('only the images of a deposit that has been final for 30 days are deleted', async () => {
  const now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(now - 40 * DAY_MS);
  const deposits = [];
  for (const ageInDays of [29, 31]) {
    const { id } = await storeDraft(openDraftStore(), { id: `final-for-${ageInDays}` });
    await openDraftStore().closeDraft(id);
    const events = [{ status: 'Accepted', occurredAt: new Date(now - ageInDays * DAY_MS) }];
    deposits.push(buildDeposit({ id, idempotencyKey: id, events }));
  }
  clock.mockRestore();
  respondWithDeposits(deposits);

  await launchSignedIn('/deposit-check');

  const retainedPath = expect.stringContaining('final-for-29');
  await waitFor(async () =>
    expect(await listFiles('documents')).toEqual([retainedPath, retainedPath]),
  );
});
