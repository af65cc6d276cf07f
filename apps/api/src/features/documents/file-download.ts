import { eq, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { documentFiles } from '../../db/schema/documents';
import { bind, defineStatement, getOnlyRow } from '../../db/statements';
import { Download } from '../../http/download';

/** pg receives a bytea as a hexadecimal string, which takes twice its size on the heap. */
const CHUNK_BYTES = 256 * 1024;

interface StoredFile {
  documentId: string;
  byteCount: number;
}

export const storedFileColumns = {
  documentId: documentFiles.documentId,
  byteCount: sql<number>`octet_length(${documentFiles.content})`,
};

const chunkContent: SQL<Uint8Array> = sql`
  substring(${documentFiles.content} from ${bind('offset')}::int + 1 for ${CHUNK_BYTES}::int)
`.mapWith(documentFiles.content);

const selectChunk = defineStatement((db) =>
  db
    .select({ content: chunkContent })
    .from(documentFiles)
    .where(eq(documentFiles.documentId, bind('documentId')))
    .prepare('select_document_file_chunk'),
);

async function* readChunks(db: Database, { documentId, byteCount }: StoredFile) {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    yield getOnlyRow(await selectChunk(db).execute({ documentId, offset })).content;
  }
}

/** `file` must come from a scoped query. No database connection is held between chunks. */
export function createFileDownload(db: Database, file: StoredFile): Download {
  return new Download(file.byteCount, readChunks(db, file));
}
