import { useEffect, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { ArticleView, ArticleViewProps } from '../article-view';

function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

function NativeArticleView({ url, onProgress, onError }: ArticleViewProps): ReactElement | null {
  const hasLoaded = useRef(false);
  // Android does not pass the first URL to `onShouldStartLoadWithRequest`.
  const isAllowed = isHttpsUrl(url);

  useEffect(() => {
    if (!isAllowed) onError();
  }, [isAllowed, onError]);

  function shouldStartLoad(request: { url: string; isTopFrame?: boolean }): boolean {
    // Android omits `isTopFrame`, and reports HTTP requests of the top frame only.
    const { isTopFrame = true } = request;
    // Blocking the article's own redirect to HTTP leaves a blank page and raises no error.
    const isPageRedirect = !hasLoaded.current && isTopFrame;
    if (isPageRedirect && request.url.startsWith('http:')) onError();
    return isHttpsUrl(request.url);
  }

  if (!isAllowed) return null;
  return (
    <WebView
      source={{ uri: url }}
      // A URL outside this list would be handed to the OS without reaching `shouldStartLoad`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      // On Android a link that opens a new window would also bypass `shouldStartLoad`.
      setSupportMultipleWindows={false}
      // Android grants a page's script the camera, since the app holds that permission.
      javaScriptEnabled={false}
      mediaCapturePermissionGrantType="deny"
      allowFileAccess={false}
      allowsLinkPreview={false}
      thirdPartyCookiesEnabled={false}
      incognito
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onLoad={() => {
        hasLoaded.current = true;
        onProgress(1);
      }}
      onError={onError}
      onHttpError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

export function createNativeArticleView(): ArticleView {
  return NativeArticleView;
}
