import type { FileSaver } from '@portal/patient/src/ports/file-saver';

/** Safari reads the URL only after the user has confirmed the download. */
const URL_LIFETIME_MS = 60_000;

export const browserFileSaver: FileSaver = {
  target: 'download',
  async saveFile({ name, mediaType, chunks }) {
    // A browser can move a Blob to disk, but not an array of bytes.
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk]));
    const url = URL.createObjectURL(new Blob(parts, { type: mediaType }));
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(url), URL_LIFETIME_MS);
  },
};
