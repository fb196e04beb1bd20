import { API_URL } from '../support/addresses';
import { captureState, captureWithText } from '../support/capture-state';
import {
  allocateCheck,
  captureCheck,
  captureSide,
  chooseContribution,
  getButton,
  searchAccounts,
  startDeposit,
} from '../support/deposit-check';
import { goBack, openTab } from '../support/navigation';
import { suspendRequests } from '../support/requests';
import { logins, resumeAfterMinutes, signIn } from '../support/session';
import { test } from '../support/test';

function respondToPost(page, path, status, json) {
  return page.route(`${API_URL}${path}`, (route, request) =>
    request.method() === 'POST' ? route.fulfill({ status, json }) : route.fallback(),
  );
}

/** Navigates without a reload, which would lock the session. */
function openPath(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

async function captureCamera(page, side) {
  await getButton(page, 'Take photo').click({ trial: true });
  await captureState(page, `deposit-check-camera-${side}`, { isContent: side === 'back' });
}

test('Deposit check', async ({ page }) => {
  await signIn(page);
  await startDeposit(page, '');
  await captureState(page, 'deposit-check-empty');
  await getButton(page, 'Review').click();
  await captureWithText(page, 'Enter the check amount.', 'deposit-check-empty-errors');
  await page.getByLabel('Check amount').fill('1500');
  await allocateCheck(page, [
    ['4821', '400'],
    ['0937', '1000'],
  ]);
  await getButton(page, 'Review').click();
  await captureWithText(page, 'Allocations must total', 'deposit-check-mismatch');
  await page.getByLabel(/Amount for .*4821/).fill('500');
  await chooseContribution(page);
  await captureState(page, 'deposit-check-amounts', { isContent: true });
  await getButton(page, /Contribution for/).click();
  await captureWithText(page, 'Rollover', 'deposit-check-contribution-sheet');
  await page.getByRole('radio', { checked: true }).click();
  await getButton(page, 'Discard draft').click();
  await captureWithText(page, 'Discard this draft?', 'deposit-check-discard-sheet');
  await getButton(page, 'Keep draft').click();

  await getButton(page, 'Review').click();
  await captureCamera(page, 'front');
  await getButton(page, 'Take photo').click();
  await captureWithText(page, 'Clear and readable', 'deposit-check-crop', { isContent: true });
  await getButton(page, 'Edit').click();
  await captureWithText(page, 'Number in the top right', 'deposit-check-check-number-sheet');
  await getButton(page, 'Save').click();
  await getButton(page, 'Use photo').click();
  await captureCamera(page, 'back');
  await captureSide(page);
  await captureWithText(page, 'Daily cut-off', 'deposit-check-review', { isContent: true });
  await getButton(page, 'Submit $1,500.00').click();
  await captureWithText(page, 'Deposit submitted', 'deposit-check-confirmation', {
    isContent: true,
  });
});

test('Deposit check: capture problems', async ({ page }) => {
  await signIn(page);
  await startDeposit(page, '1500');
  await page.evaluate(() => (window.device.camera.isPromptAccepted = false));
  await getButton(page, 'Photograph front').click();
  await captureWithText(page, 'Allow camera access', 'deposit-check-camera-denied');
  await page.evaluate(() => (window.device.camera.isPromptAccepted = true));
  await getButton(page, 'Back').click();
  await getButton(page, 'Photograph front').click();

  await respondToPost(page, '/deposits/image-analysis', 422, {
    code: 'image_rejected',
    message: 'The front photo is blurry. Hold the phone steady and retake it.',
  });
  await getButton(page, 'Take photo').click();
  await captureWithText(page, 'is blurry', 'deposit-check-crop-refused');
  await getButton(page, 'Rotate').click();
  await captureWithText(page, 'is sideways', 'deposit-check-crop-sideways');
  await page.route(`${API_URL}/deposits/image-analysis`, () => {}, { times: 1 });
  await getButton(page, 'Rotate').click();
  await captureWithText(page, 'Checking the photo', 'deposit-check-crop-loading');
  await getButton(page, 'Retake').click();
  await respondToPost(page, '/deposits/image-analysis', 200, {
    warnings: ['glare', 'micr_unread'],
    micr: null,
  });
  await getButton(page, 'Take photo').click();
  await captureWithText(page, 'Glare may hide', 'deposit-check-crop-warning');
  await getButton(page, 'Use photo').click();
  await page.evaluate(() => window.device.network.setConnected(false));
  await getButton(page, 'Take photo').click();
  await captureWithText(page, 'Not checked yet', 'deposit-check-crop-offline');

  await getButton(page, 'Retake').click();
  await getButton(page, 'Back').click();
  await page.evaluate(() => {
    window.device.cryptography.encrypt = () => Promise.reject(new Error('Encryption failed'));
  });
  await page.getByLabel('Check amount').fill('1600');
  await captureWithText(page, 'Draft not saved', 'deposit-check-save-error');
});

test('Deposit check: submission problems', async ({ page }) => {
  await signIn(page);
  await startDeposit(page, '1500');
  await allocateCheck(page, [
    ['4821', '500'],
    ['1184', '1000'],
  ]);
  await searchAccounts(page, 'ellery');
  await captureWithText(page, 'Trustee certification', 'deposit-check-picker', { isContent: true });
  await page.getByLabel('Search accounts').fill('zzz');
  await captureWithText(page, 'No matching accounts', 'deposit-check-picker-filtered-empty');
  await getButton(page, 'Done').click();
  await captureCheck(page);

  await page.evaluate(() => window.device.network.setConnected(false));
  await captureWithText(page, 'while offline', 'deposit-check-review-offline');
  await page.evaluate(() => window.device.network.setConnected(true));
  await respondToPost(page, '/deposits', 409, {
    code: 'duplicate_check',
    reference: 'DEP-7K4M-92QX',
  });
  await getButton(page, 'Submit $1,500.00').click();
  await captureWithText(page, 'already been deposited', 'deposit-check-review-refused');
  await page.route(`${API_URL}/deposits`, (route) => route.abort('timedout'));
  await getButton(page, 'Submit $1,500.00').click();
  await captureWithText(page, 'Retrying is safe', 'deposit-check-review-unknown-outcome');
});

test('Deposit check: extreme names and hidden amounts', async ({ page }) => {
  await signIn(page, logins.edgeCases);
  await getButton(page, 'Hide amounts').click();
  await startDeposit(page, '50000.01');
  await searchAccounts(page, '');
  await page.getByRole('checkbox', { disabled: false }).first().click();
  await captureState(page, 'deposit-check-picker-amounts-hidden');
  await getButton(page, 'Done').click();
  await getButton(page, 'Review').click();
  await captureWithText(page, 'The most you can deposit', 'deposit-check-over-limit', {
    isContent: true,
  });
});

test('Deposit check: accounts and camera unavailable', async ({ page }) => {
  await page.route(`${API_URL}/clients`, (route) => route.fulfill({ status: 500, json: {} }));
  await signIn(page);
  await page.getByRole('tab', { name: 'Deposits' }).click();
  await startDeposit(page, '1500');
  await searchAccounts(page, '');
  await page.getByRole('dialog').getByText('Couldn’t load this').waitFor();
  await captureState(page, 'deposit-check-picker-error');
  await page.route(`${API_URL}/clients`, () => {});
  await page.getByRole('dialog').getByRole('button', { name: 'Try again' }).click();
  await captureState(page, 'deposit-check-picker-loading');
  await getButton(page, 'Done').click();

  await page.evaluate(() => window.device.camera.queuedImageUris.push('data:,not-an-image'));
  await getButton(page, 'Photograph front').click();
  await captureWithText(page, 'The camera didn’t start', 'deposit-check-camera-error');
});

test('Deposit check: nothing to open', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Deposits');
  await startDeposit(page, '1500');
  await page.getByText('Draft saved').waitFor();
  await goBack(page);
  await page.evaluate(() => {
    window.device.cryptography.decrypt = () => Promise.reject(new Error('Decryption failed'));
  });
  await resumeAfterMinutes(page, 1);
  await captureWithText(page, 'can’t be opened', 'deposit-check-draft-unreadable', {
    isContent: true,
  });

  await openPath(page, '/deposit-check?draftId=missing');
  await captureWithText(page, 'This draft is gone', 'deposit-check-draft-missing');

  await suspendRequests(page, /^\/deposits\/0$/);
  await openPath(page, '/deposit-check?resubmitDepositId=0');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'deposit-check-loading');
});
