import { buildNewsItem } from '@dev/fake-api/responses/market';
import { screen } from '@testing-library/react-native';
import { device, launchSignedIn } from '@tests/support/application';
import { pressButton } from '@tests/support/session';

const item = buildNewsItem();

test('opens from company news', async () => {
  await launchSignedIn('/quotes/AAPL');

  await pressButton(/Suppliers report stronger holiday orders/);

  expect(await screen.findByText('https://example.com/news/holiday-orders')).toBeVisible();
});

test('opens in the browser', async () => {
  await launchSignedIn('/market');
  await pressButton(new RegExp(item.headline));

  await pressButton('Open in browser');

  expect(device.linking.openedUrls).toEqual([item.url]);
});

test('shows progress while the page loads', async () => {
  device.ArticleView.setOutcome('pending');
  await launchSignedIn(`/articles/${item.id}`);

  expect(await screen.findByLabelText('Loading story')).toHaveAccessibilityValue({ now: 40 });
});

test('shows the summary until a retry loads the page', async () => {
  device.ArticleView.setOutcome('failure');
  await launchSignedIn(`/articles/${item.id}`);
  expect(await screen.findByText(item.summary)).toBeVisible();

  device.ArticleView.setOutcome('success');
  await pressButton('Try again');

  expect(await screen.findByText(item.url)).toBeVisible();
});

test('a deep link cannot supply a URL or text', async () => {
  const url = encodeURIComponent('https://injected.example.com');
  await launchSignedIn(`/articles/${url}?url=${url}&headline=injected&symbol=injected`);

  expect(await screen.findByText('This story is no longer in the feed')).toBeVisible();
  expect(screen.queryByText(/injected/i)).toBeNull();
});
