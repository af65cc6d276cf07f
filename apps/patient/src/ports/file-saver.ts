export interface OutgoingFile {
  name: string;
  mediaType: string;
  chunks: AsyncIterable<Uint8Array<ArrayBuffer>>;
}

export interface FileSaver {
  target: 'download' | 'shareSheet';
  /** Hands the file to the user only after `chunks` has ended without an error. */
  saveFile(file: OutgoingFile): Promise<void>;
  /** Absent where `saveFile` leaves no file behind. */
  removeTemporaryFiles?(): void;
}
