import { toByteArray } from 'base64-js';

/** Gives pdf.js the CMaps, fonts and image decoders that build.ts embeds as data blocks. */
export class EmbeddedDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = document.querySelector(`[data-file="${CSS.escape(filename)}"]`)?.textContent;
    return base64
      ? Promise.resolve(toByteArray(base64))
      : Promise.reject(new Error(`The viewer does not embed ${filename}`));
  }
}
