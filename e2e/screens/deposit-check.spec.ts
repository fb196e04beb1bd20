import { API_URL } from '../support/addresses';
import { captureState } from '../support/capture-state';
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

async function captureWhenShown(page, text, name, options) {
  await page.getByText(text).last().waitFor();
  await captureState(page, `deposit-check-${name}`, options);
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
  await captureWhenShown(page, 'Enter the check amount.', 'empty-errors');
  await page.getByLabel('Check amount').fill('1500');
  await allocateCheck(page, [
    ['4821', '400'],
    ['0937', '1000'],
  ]);
  await getButton(page, 'Review').click();
  await captureWhenShown(page, 'Allocations must total', 'mismatch');
  await page.getByLabel(/Amount for .*4821/).fill('500');
  await chooseContribution(page);
  await captureState(page, 'deposit-check-amounts', { isContent: true });
  await getButton(page, /Contribution for/).click();
  await captureWhenShown(page, 'Rollover', 'contribution-sheet');
  await page.getByRole('radio', { checked: true }).click();
  await getButton(page, 'Discard draft').click();
  await captureWhenShown(page, 'Discard this draft?', 'discard-sheet');
  await getButton(page, 'Keep draft').click();

  await getButton(page, 'Review').click();
  await captureCamera(page, 'front');
  await getButton(page, 'Take photo').click();
  await captureWhenShown(page, 'Clear and readable', 'crop', { isContent: true });
  await getButton(page, 'Edit').click();
  await captureWhenShown(page, 'Number in the top right', 'check-number-sheet');
  await getButton(page, 'Save').click();
  await getButton(page, 'Use photo').click();
  await captureCamera(page, 'back');
  await captureSide(page);
  await captureWhenShown(page, 'Daily cut-off', 'review', { isContent: true });
  await getButton(page, 'Submit $1,500.00').click();
  await captureWhenShown(page, 'Deposit submitted', 'confirmation', { isContent: true });
});

test('Deposit check: capture problems', async ({ page }) => {
  await signIn(page);
  await startDeposit(page, '1500');
  await page.evaluate(() => (window.device.camera.isPromptAccepted = false));
  await getButton(page, 'Photograph front').click();
  await captureWhenShown(page, 'Allow camera access', 'camera-denied');
  await page.evaluate(() => (window.device.camera.isPromptAccepted = true));
  await getButton(page, 'Back').click();
  await getButton(page, 'Photograph front').click();

  await respondToPost(page, '/deposits/image-analysis', 422, {
    code: 'image_rejected',
    message: 'The front photo is blurry. Hold the phone steady and retake it.',
  });
  await getButton(page, 'Take photo').click();
  await captureWhenShown(page, 'is blurry', 'crop-refused');
  await getButton(page, 'Rotate').click();
  await captureWhenShown(page, 'is sideways', 'crop-sideways');
  await page.route(`${API_URL}/deposits/image-analysis`, () => {}, { times: 1 });
  await getButton(page, 'Rotate').click();
  await captureWhenShown(page, 'Checking the photo', 'crop-loading');
  await getButton(page, 'Retake').click();
  await respondToPost(page, '/deposits/image-analysis', 200, {
    warnings: ['glare', 'micr_unread'],
    micr: null,
  });
  await getButton(page, 'Take photo').click();
  await captureWhenShown(page, 'Glare may hide', 'crop-warning');
  await getButton(page, 'Use photo').click();
  await page.evaluate(() => window.device.network.setConnected(false));
  await getButton(page, 'Take photo').click();
  await captureWhenShown(page, 'Not checked yet', 'crop-offline');

  await getButton(page, 'Retake').click();
  await getButton(page, 'Back').click();
  await page.evaluate(() => {
    window.device.cryptography.encrypt = () => Promise.reject(new Error('Encryption failed'));
  });
  await page.getByLabel('Check amount').fill('1600');
  await captureWhenShown(page, 'Draft not saved', 'save-error');
});

test('Deposit check: submission problems', async ({ page }) => {
  await signIn(page);
  await startDeposit(page, '1500');
  await allocateCheck(page, [
    ['4821', '500'],
    ['1184', '1000'],
  ]);
  await searchAccounts(page, 'ellery');
  await captureWhenShown(page, 'Trustee certification', 'picker', { isContent: true });
  await page.getByLabel('Search accounts').fill('zzz');
  await captureWhenShown(page, 'No matching accounts', 'picker-filtered-empty');
  await getButton(page, 'Done').click();
  await captureCheck(page);

  await page.evaluate(() => window.device.network.setConnected(false));
  await captureWhenShown(page, 'while offline', 'review-offline');
  await page.evaluate(() => window.device.network.setConnected(true));
  await respondToPost(page, '/deposits', 409, {
    code: 'duplicate_check',
    reference: 'DEP-7K4M-92QX',
  });
  await getButton(page, 'Submit $1,500.00').click();
  await captureWhenShown(page, 'already been deposited', 'review-refused');
  await page.route(`${API_URL}/deposits`, (route) => route.abort('timedout'));
  await getButton(page, 'Submit $1,500.00').click();
  await captureWhenShown(page, 'Retrying is safe', 'review-unknown-outcome');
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
  await captureWhenShown(page, 'The most you can deposit', 'over-limit', { isContent: true });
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
  await captureWhenShown(page, 'The camera didn’t start', 'camera-error');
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
  await captureWhenShown(page, 'can’t be opened', 'draft-unreadable', { isContent: true });

  await openPath(page, '/deposit-check?draftId=missing');
  await captureWhenShown(page, 'This draft is gone', 'draft-missing');

  await suspendRequests(page, /^\/deposits\/0$/);
  await openPath(page, '/deposit-check?resubmitDepositId=0');
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'deposit-check-loading');
});
