export const documents = {
  title: 'Documents',
  detailTitle: 'Document',
  unread: 'Unread',
  kind: { pdf: 'PDF', link: 'Web page', note: 'Note' },
  emptyTitle: 'No documents yet',
  empty: "Letters, care instructions and reading from {{name}}'s practice will appear here.",
  goneTitle: "This document isn't available",
  gone: 'The practice may have removed it.',
  seeAll: 'See all documents',
  page: 'Page',
  pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  linkHelp: 'This page is from {{host}}. Not showing?',
  openIn: { browser: 'Open in your browser', tab: 'Open in a new tab' },
  failure: {
    damaged: {
      title: 'This file is damaged',
      message: "We can't show it. Please ask the office to send it again.",
    },
    passwordProtected: {
      title: 'This file needs a password',
      message: 'Please ask the office to send a copy without one.',
    },
    viewerFailed: {
      title: "We couldn't show this file",
      message: 'Please try again. If it keeps happening, the office can give you a copy.',
    },
    linkFailed: {
      title: "We couldn't open this page",
      message: 'Check your connection and try again. The page may also have moved.',
    },
  },
} as const;
