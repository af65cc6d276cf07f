import * as v from 'valibot';

// Messages are JSON text, because a WebView's bridge carries only strings.

/** Zoom is relative to the scale at which a page fits the viewer's width. */
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;

/** From the app to the viewer page: after `ready`, the file's chunks in order, then `open`. */
export const ViewerCommandSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('appendChunk'), base64: v.string() }),
    // Screen readers speak `pageLabel` before each page's number.
    v.object({ type: v.literal('open'), pageLabel: v.string() }),
    v.object({ type: v.literal('zoom'), factor: v.number() }),
  ]),
);
export type ViewerCommand = v.InferOutput<typeof ViewerCommandSchema>;

const PdfViewSchema = v.object({ pageNumber: v.number(), pageCount: v.number(), zoom: v.number() });
export type PdfView = v.InferOutput<typeof PdfViewSchema>;

const PdfFailureSchema = v.picklist(['damaged', 'passwordProtected', 'viewerFailed']);
export type PdfFailure = v.InferOutput<typeof PdfFailureSchema>;

/** From the viewer page to the app. */
export const ViewerEventSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('ready') }),
    v.object({ type: v.literal('viewChanged'), view: PdfViewSchema }),
    v.object({ type: v.literal('linkPressed'), url: v.string() }),
    v.object({ type: v.literal('failed'), reason: PdfFailureSchema }),
  ]),
);
export type ViewerEvent = v.InferOutput<typeof ViewerEventSchema>;
