import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { webViewAssets } from '@/services/device/webViewAssets';
import type { WebViewHostProps } from '@/services/WebViewHost';

/** Defines the object that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

async function loadHtml(document: WebViewHostProps['document']): Promise<string> {
  const response = await fetch(Asset.fromModule(webViewAssets[document]).uri);
  return (await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}

export function PreviewWebViewHost({
  ref,
  document,
  accessibilityLabel,
  onMessage,
}: WebViewHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  useEffect(() => {
    void loadHtml(document).then(setHtml);
  }, [document]);

  useEffect(() => {
    function forwardMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      srcDoc={html}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'light' }}
    />
  );
}
