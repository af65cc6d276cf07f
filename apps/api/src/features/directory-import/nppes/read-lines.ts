import { isUtf8 } from 'node:buffer';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { InvalidFileError } from '../../imports/errors';
import { readFileContent } from '../../imports/readers/file-content';

export interface Line {
  /** 1-based. The header and empty lines count. */
  row: number;
  text: string;
}

const MAX_LINE_LENGTH = 1_000_000;
/** A CR at the end of a chunk may be the first half of a CRLF. */
const LINE_BREAK = /\r\n|\n|\r(?!$)/;

function createDecoder(firstChunk: Buffer) {
  if (readFileContent(firstChunk).format !== 'csv') {
    throw new InvalidFileError(
      'The file is not CSV. Extract the NPPES download and import its npidata_pfile CSV.',
    );
  }
  // The chunk may end inside a multi-byte character.
  const completeLines = firstChunk.subarray(0, firstChunk.lastIndexOf('\n'));
  const defaultEncoding = isUtf8(completeLines) ? 'utf-8' : 'windows-1252';
  return new TextDecoder(getBOMEncoding(firstChunk) ?? defaultEncoding);
}

/** Yields the complete lines of each chunk. */
export async function* readLineBatches(chunks: AsyncIterable<Buffer>): AsyncGenerator<Line[]> {
  let decoder;
  let partialLine = '';
  let lineCount = 0;
  for await (const chunk of chunks) {
    decoder ??= createDecoder(chunk);
    const texts = (partialLine + decoder.decode(chunk, { stream: true })).split(LINE_BREAK);
    partialLine = texts.pop() ?? '';
    yield texts.map((text, index) => ({ row: lineCount + index + 1, text }));
    lineCount += texts.length;
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new InvalidFileError(
        `Row ${lineCount + 1} has more than ${MAX_LINE_LENGTH.toLocaleString('en-US')} characters. Download the file again.`,
      );
    }
  }
  yield [{ row: lineCount + 1, text: partialLine.replace(/\r$/, '') }];
}
