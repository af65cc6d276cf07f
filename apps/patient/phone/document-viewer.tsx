import { parseHttpsUrl } from '@portal/domain';
import viewerPage from '@portal/pdf-viewer/pdf-viewer.generated.html';
import { useAssets } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import type { DocumentViewer, LinkFrameProps, PdfFrameProps } from '../src/ports/document-viewer';

function createCommonProps(title: string, onError: () => void): WebViewProps {
  return {
    accessibilityLabel: title,
    incognito: true,
    // The library opens any URL outside this list in another app. With `*`, every URL reaches
    // onShouldStartLoadWithRequest instead, which can refuse it.
    originWhitelist: ['*'],
    allowsLinkPreview: false,
    onError,
    onContentProcessDidTerminate: onError,
    onRenderProcessGone: onError,
  };
}

function PdfFrame({ title, ref, onMessage, onError }: PdfFrameProps) {
  const webViewRef = useRef<WebView>(null);
  const [assets, assetError] = useAssets(viewerPage);
  const uri = assets?.[0]?.localUri;
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));
  useEffect(() => {
    if (assetError) onError();
  }, [assetError, onError]);

  if (!uri) return null;
  return (
    <WebView
      {...createCommonProps(title, onError)}
      ref={webViewRef}
      source={{ uri }}
      // Lets Android load the page. It gives the page's scripts no access to files.
      allowFileAccess
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      // The page scrolls and zooms its own content.
      bounces={false}
      setBuiltInZoomControls={false}
      style={styles.transparent}
    />
  );
}

/** Without an `onMessage` prop, the library injects no bridge into the page. */
function LinkFrame({ title, url, onLoad, onNavigate, onError }: LinkFrameProps) {
  const [uri, setUri] = useState(url);
  return (
    <WebView
      {...createCommonProps(title, onError)}
      source={{ uri }}
      mixedContentMode="never"
      mediaCapturePermissionGrantType="deny"
      // Pages create their own frames at about:blank and about:srcdoc.
      onShouldStartLoadWithRequest={(request) =>
        request.url.startsWith('about:') || parseHttpsUrl(request.url) !== undefined
      }
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (parseHttpsUrl(targetUrl)) setUri(targetUrl);
      }}
      onNavigationStateChange={(state) => onNavigate(state.url)}
      onLoad={onLoad}
    />
  );
}

const styles = StyleSheet.create({ transparent: { backgroundColor: 'transparent' } });

export const phoneDocumentViewer: DocumentViewer = {
  PdfFrame,
  LinkFrame,
  externalTarget: 'browser',
  openExternally: (url) => void Linking.openURL(url),
};
