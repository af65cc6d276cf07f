@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

/* A frame is transparent only while its color scheme is that of the app's document. */
:root {
  color-scheme: normal;
}

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  scrollbar-gutter: stable both-edges;
  /* The viewer handles pinches itself, so that zoomed pages render sharply. */
  touch-action: pan-x pan-y;
  outline-offset: -2px;
}

.pdfViewer .page {
  outline: 1px solid #71858c66;
}
