import { useAssets } from 'expo-asset';
import { useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewHostProps } from '../WebViewHost';
import { webViewAssets } from './webViewAssets';

export function DeviceWebViewHost({
  ref,
  document,
  accessibilityLabel,
  capturesScroll = false,
  onMessage,
}: WebViewHostProps) {
  const webViewRef = useRef<WebView>(null);
  // An Android release build stores assets as raw resources, which `useAssets` copies to a file.
  const [assets, assetError] = useAssets(webViewAssets[document]);
  // The system can terminate the content process, after which the WebView must be recreated.
  const [terminationCount, setTerminationCount] = useState(0);
  const recreateWebView = () => setTerminationCount((count) => count + 1);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  if (assetError) throw assetError;
  const uri = assets?.[0]?.localUri;
  if (!uri) return null;

  return (
    <WebView
      key={terminationCount}
      ref={webViewRef}
      source={{ uri }}
      accessibilityLabel={accessibilityLabel}
      style={{ backgroundColor: 'transparent' }}
      allowFileAccess
      // A URL outside `originWhitelist` would open in the system browser instead of being blocked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file://')}
      allowsLinkPreview={false}
      // The documents scroll and zoom their own content.
      bounces={false}
      // The normal rate of iOS, without which a book's scrolling has no momentum.
      decelerationRate={0.998}
      nestedScrollEnabled={capturesScroll}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      // The app passes the font scale to the documents, so that it applies on iOS too.
      textZoom={100}
      // The native toolbar focuses the editor without a touch inside the document.
      keyboardDisplayRequiresUserAction={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={recreateWebView}
      onRenderProcessGone={recreateWebView}
    />
  );
}
