import { MINUTE_MS, parseHttpsUrl } from '@portal/domain';
import {
  type PdfFailure,
  type PdfView,
  type ViewerCommand,
  ViewerEventSchema,
} from '@portal/pdf-viewer';
import { fromByteArray } from 'base64-js';
import { useEffect, useRef, useState } from 'react';
import * as v from 'valibot';
import { useTranslation } from '../../locales/language-context';
import type { PdfFrameHandle } from '../../ports/document-viewer';
import { useServices } from '../../session/services-context';

/** A multiple of 3, so that the chunks' base64 can be concatenated. */
const CHUNK_BYTES = 3 * 256 * 1024;
const STARTUP_TIMEOUT_MS = MINUTE_MS;

type ViewerState =
  | { status: 'starting' }
  | { status: 'displayed'; view: PdfView }
  | { status: 'failed'; reason: PdfFailure };

/** The app's side of the viewer protocol. Unmount the frame while `state.status` is `failed`. */
export function usePdfViewer(bytes: Uint8Array) {
  const { t } = useTranslation();
  const { openExternally } = useServices().documentViewer;
  const frameRef = useRef<PdfFrameHandle>(null);
  const [state, setState] = useState<ViewerState>({ status: 'starting' });

  function sendCommand(command: ViewerCommand): void {
    frameRef.current?.postMessage(JSON.stringify(command));
  }

  function sendFile(): void {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      const base64 = fromByteArray(bytes.subarray(offset, offset + CHUNK_BYTES));
      sendCommand({ type: 'appendChunk', base64 });
    }
    sendCommand({ type: 'open', pageLabel: t('documents.page') });
  }

  function openLink(url: string): void {
    // Older leaflets link to http:// addresses.
    const httpsUrl = parseHttpsUrl(url.replace(/^http:/, 'https:'));
    if (httpsUrl) openExternally(httpsUrl.href);
  }

  function handleMessage(message: unknown): void {
    const { success, output: event } = v.safeParse(ViewerEventSchema, message);
    if (!success) return;
    switch (event.type) {
      case 'ready':
        sendFile();
        break;
      case 'viewChanged':
        setState({ status: 'displayed', view: event.view });
        break;
      case 'linkPressed':
        openLink(event.url);
        break;
      case 'failed':
        setState({ status: 'failed', reason: event.reason });
    }
  }

  function handleError(): void {
    setState({ status: 'failed', reason: 'viewerFailed' });
  }

  useEffect(() => {
    if (state.status !== 'starting') return undefined;
    const timer = setTimeout(handleError, STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state.status]);

  return {
    state,
    frameProps: { ref: frameRef, onMessage: handleMessage, onError: handleError },
    zoomBy: (factor: number) => sendCommand({ type: 'zoom', factor }),
    restartViewer: () => setState({ status: 'starting' }),
  };
}
