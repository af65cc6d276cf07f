import type { ComponentType, Ref } from 'react';

interface FrameProps {
  /** The frame's name for screen readers. */
  title: string;
  /** A browser does not report the failure of a frame, so only phones call this. */
  onError: () => void;
}

export interface PdfFrameHandle {
  postMessage(message: string): void;
}

export interface PdfFrameProps extends FrameProps {
  ref: Ref<PdfFrameHandle>;
  onMessage: (message: unknown) => void;
}

export interface LinkFrameProps extends FrameProps {
  url: string;
  onLoad: () => void;
  /** A browser hides a frame's navigation from its parent, so only phones call this. */
  onNavigate: (url: string) => void;
}

export interface DocumentViewer {
  /** Hosts the page of `@portal/pdf-viewer` and carries its messages. */
  PdfFrame: ComponentType<PdfFrameProps>;
  /** Shows an HTTPS page that has no access to the app or its session. */
  LinkFrame: ComponentType<LinkFrameProps>;
  /** Where `openExternally` shows a page. */
  externalTarget: 'browser' | 'tab';
  openExternally: (url: string) => void;
}
