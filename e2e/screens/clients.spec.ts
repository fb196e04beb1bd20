import { captureState } from '../support/capture-state';
import { signIn } from '../support/session';
import { test } from '../support/test';

test('Clients', async ({ page }) => {
  await signIn(page);
  await page.getByText('accounts').first().waitFor();
  await captureState(page, 'clients-content', { isContent: true });
});
