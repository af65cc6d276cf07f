import * as v from 'valibot';
import { type ViewerCommand, ViewerCommandSchema, type ViewerEvent } from '../src/protocol';

declare global {
  interface Window {
    /** Present in a phone's WebView. In a browser, the app is the parent window. */
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function sendEvent(event: ViewerEvent): void {
  const message = JSON.stringify(event);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

export function subscribeToCommands(onCommand: (command: ViewerCommand) => void): void {
  function handleMessage({ source, data }: MessageEvent<unknown>): void {
    // The messages of a WebView have no source.
    if (source !== null && source !== window.parent) return;
    const result = v.safeParse(ViewerCommandSchema, data);
    if (result.success) onCommand(result.output);
  }
  // Android dispatches on `document` without bubbling, which `window` sees only when capturing.
  window.addEventListener('message', handleMessage, { capture: true });
}
