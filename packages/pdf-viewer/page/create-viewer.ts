// pdf_viewer.mjs reads a global that pdf.mjs sets, so the order of these two imports matters.
import {
  AnnotationMode,
  type PDFDocumentProxy,
  TouchManager,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { MAX_ZOOM, MIN_ZOOM, type PdfView } from '../src/protocol';

/** During a pinch, pages are scaled as bitmaps. They render again after this delay. */
const PINCH_DRAWING_DELAY_MS = 300;
/** The limit that pdf.js applies on phones. Above it, only the visible area is at full resolution. */
const MAX_CANVAS_PIXELS = 5 * 1024 * 1024;

type ScaleOptions = Parameters<PDFViewer['updateScale']>[0];

/** PDFViewer renders only the pages near the viewport, each with a text layer for screen readers. */
export function createViewer(container: HTMLDivElement, onViewChange: (view: PdfView) => void) {
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    // Form fields are read-only, because nothing could save an entry.
    annotationMode: AnnotationMode.ENABLE,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
  linkService.setViewer(viewer);
  let fittedScale = 1;
  let zoom = MIN_ZOOM;

  function reportView(): void {
    onViewChange({ pageNumber: viewer.currentPageNumber, pageCount: viewer.pagesCount, zoom });
  }

  function zoomBy(factor: number, options?: ScaleOptions): void {
    zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom * factor));
    viewer.updateScale({ ...options, scaleFactor: (fittedScale * zoom) / viewer.currentScale });
    reportView();
  }

  function fitToWidth(): void {
    if (container.clientWidth === 0) return;
    viewer.currentScaleValue = 'auto';
    // updateScale rounds to hundredths, and rounding up would overflow the width.
    fittedScale = Math.floor(viewer.currentScale * 100) / 100;
    zoomBy(1);
  }

  eventBus.on('pagesinit', () => {
    new ResizeObserver(fitToWidth).observe(container, { box: 'border-box' });
  });
  eventBus.on('pagechanging', reportView);
  new TouchManager({
    container,
    onPinching: (origin: number[], previousDistance: number, distance: number) =>
      zoomBy(distance / previousDistance, { origin, drawingDelay: PINCH_DRAWING_DELAY_MS }),
    signal: new AbortController().signal,
  });

  /** Replaces the label that pdf.js gives each page, which it bundles only in English. */
  function labelPages(pageLabel: string): void {
    container.querySelectorAll('.page').forEach((page, index) => {
      page.removeAttribute('data-l10n-id');
      page.setAttribute('aria-label', `${pageLabel} ${index + 1}`);
    });
  }

  /** Rejects when the first page cannot be read. */
  async function showDocument(pdfDocument: PDFDocumentProxy, pageLabel: string): Promise<void> {
    eventBus.on('pagesinit', () => labelPages(pageLabel));
    viewer.setDocument(pdfDocument);
    linkService.setDocument(pdfDocument);
    await viewer.firstPagePromise;
  }

  return { showDocument, zoomBy };
}
