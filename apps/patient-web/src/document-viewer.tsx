import type {
  DocumentViewer,
  LinkFrameProps,
  PdfFrameProps,
} from '@portal/patient/src/ports/document-viewer';
import viewerPage from '@portal/pdf-viewer/pdf-viewer.generated.html';
import { Asset } from 'expo-asset';
import { useEffect, useImperativeHandle, useRef } from 'react';

/** Without `allow-same-origin`, a frame has an opaque origin and no access to any storage. */
const SANDBOX = 'allow-scripts';
const FRAME_STYLE = { flex: 1, minHeight: 0, border: 0 };
/** Makes Chromium omit the linked site's own cookies. React's typings lack the attribute. */
const CREDENTIALLESS = { credentialless: 'true' };

function PdfFrame({ title, ref, onMessage }: PdfFrameProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    // Only `*` matches an opaque origin.
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
  }));
  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<unknown>): void {
      if (source === iframeRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  // `srcdoc` would inherit the app's content policy, which forbids the page's inline script.
  const { uri } = Asset.fromModule(viewerPage);
  return <iframe ref={iframeRef} title={title} src={uri} sandbox={SANDBOX} style={FRAME_STYLE} />;
}

function LinkFrame({ title, url, onLoad }: LinkFrameProps) {
  return (
    <iframe
      {...CREDENTIALLESS}
      title={title}
      src={url}
      sandbox={SANDBOX}
      referrerPolicy="no-referrer"
      onLoad={onLoad}
      // A page without a background of its own expects white.
      style={{ ...FRAME_STYLE, backgroundColor: 'white' }}
    />
  );
}

export const browserDocumentViewer: DocumentViewer = {
  PdfFrame,
  LinkFrame,
  externalTarget: 'tab',
  openExternally: (url) => void window.open(url, '_blank', 'noopener,noreferrer'),
};
