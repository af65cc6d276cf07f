import { toByteArray } from 'base64-js';
import { getDocument, GlobalWorkerOptions, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { sendEvent, subscribeToCommands } from './bridge';
import { createViewer } from './create-viewer';
import { EmbeddedDataFactory } from './embedded-data';

/** The bundled pdf.js worker, defined by build.ts. */
declare const WORKER_SOURCE: string;

const container = document.querySelector<HTMLDivElement>('#container');
if (!container) throw new Error('The page has no #container');
const viewer = createViewer(container, (view) => sendEvent({ type: 'viewChanged', view }));

const workerBlob = new Blob([WORKER_SOURCE], { type: 'text/javascript' });
const worker = new Worker(URL.createObjectURL(workerBlob));
worker.addEventListener('error', () => sendEvent({ type: 'failed', reason: 'viewerFailed' }));
GlobalWorkerOptions.workerPort = worker;

async function openFile(base64: string, pageLabel: string): Promise<void> {
  try {
    const loadingTask = getDocument({
      data: toByteArray(base64),
      BinaryDataFactory: EmbeddedDataFactory,
      useWorkerFetch: false,
      // Warnings can quote the file's content.
      verbosity: VerbosityLevel.ERRORS,
    });
    await viewer.showDocument(await loadingTask.promise, pageLabel);
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    sendEvent({ type: 'failed', reason: needsPassword ? 'passwordProtected' : 'damaged' });
  }
}

// This page never navigates. The app decides what to do with a link that leaves the file.
container.addEventListener('click', (event) => {
  const url = event.target instanceof Element && event.target.closest('a')?.getAttribute('href');
  if (!url || url.startsWith('#')) return;
  event.preventDefault();
  sendEvent({ type: 'linkPressed', url });
});

const chunks: string[] = [];
subscribeToCommands((command) => {
  switch (command.type) {
    case 'appendChunk':
      chunks.push(command.base64);
      break;
    case 'open':
      void openFile(chunks.splice(0).join(''), command.pageLabel);
      break;
    case 'zoom':
      viewer.zoomBy(command.factor);
  }
});
sendEvent({ type: 'ready' });
