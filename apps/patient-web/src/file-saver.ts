import type { FileSaver } from '@portal/patient/src/ports/file-saver';

/** Safari reads the URL only after the user has confirmed the download. */
const URL_LIFETIME_MS = 60_000;

export function downloadBlob(fileName: string, blob: Blob): void {
  const url = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(url), URL_LIFETIME_MS);
}

export const browserFileSaver: FileSaver = {
  target: 'download',
  async saveFile({ name, mediaType, chunks }) {
    // A browser can move a Blob to disk, but not an array of bytes.
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk]));
    downloadBlob(name, new Blob(parts, { type: mediaType }));
  },
};
