import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import * as v from 'valibot';

/** A response body whose chunks are produced only as fast as the client reads them. */
export class Download {
  constructor(
    readonly byteCount: number,
    readonly chunks: AsyncIterable<Uint8Array>,
  ) {}
}

export const DownloadSchema = v.instance(Download);

export function sendDownload(reply: FastifyReply, { byteCount, chunks }: Download): FastifyReply {
  return reply
    .header('content-length', byteCount)
    .send(Readable.from(chunks, { objectMode: false }));
}
