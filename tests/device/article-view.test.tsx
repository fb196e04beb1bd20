import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { createNativeArticleView } from '@/device/native/article-view';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const ArticleView = createNativeArticleView();
const onProgress = jest.fn();
const onError = jest.fn();

beforeEach(() => jest.clearAllMocks());

/** Returns the web view's props, or undefined if it did not render. */
async function renderWebView(url = 'https://example.com/story') {
  await render(<ArticleView url={url} onProgress={onProgress} onError={onError} />);
  return (WebView as unknown as jest.Mock).mock.lastCall?.[0];
}

test('a page gets no scripts, files, stored cookies or route to the OS', async () => {
  expect(await renderWebView()).toMatchObject({
    source: { uri: 'https://example.com/story' },
    javaScriptEnabled: false,
    allowFileAccess: false,
    incognito: true,
    originWhitelist: ['*'],
    setSupportMultipleWindows: false,
  });
});

test.each([
  ['https://example.com/next', true],
  ['http://example.com/?https://', false],
  ['file:///data/cache.db', false],
  ['repbook://settings', false],
  ['tel:4155550142', false],
])('navigation to %s is allowed: %s', async (url, expected) => {
  const webView = await renderWebView();

  expect(webView.onShouldStartLoadWithRequest({ url, isTopFrame: true })).toBe(expected);
});

test('a first URL that is not HTTPS fails without loading', async () => {
  expect(await renderWebView('http://example.com/story')).toBeUndefined();
  expect(onError).toHaveBeenCalled();
});

test.each([
  ['iOS', { isTopFrame: true }],
  ['Android', {}],
])('a redirect to HTTP, as %s reports it, fails the article', async (_platform, fields) => {
  const webView = await renderWebView();

  webView.onShouldStartLoadWithRequest({ url: 'http://example.com/story', ...fields });

  expect(onError).toHaveBeenCalled();
});

test('an HTTP frame in a loading article leaves it open', async () => {
  const webView = await renderWebView();

  webView.onShouldStartLoadWithRequest({ url: 'http://example.com/frame', isTopFrame: false });

  expect(onError).not.toHaveBeenCalled();
});

test('an HTTP link in a loaded article leaves it open', async () => {
  const webView = await renderWebView();
  webView.onLoad();

  webView.onShouldStartLoadWithRequest({ url: 'http://example.com/next', isTopFrame: true });

  expect(onError).not.toHaveBeenCalled();
});

test.each(['onError', 'onHttpError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  '%s fails the article',
  async (eventName) => {
    (await renderWebView())[eventName]();

    expect(onError).toHaveBeenCalled();
  },
);

test('reports progress', async () => {
  (await renderWebView()).onLoadProgress({ nativeEvent: { progress: 0.3 } });

  expect(onProgress).toHaveBeenCalledWith(0.3);
});
