import type { Page, PageQuery, PatientDocument } from '@portal/domain';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../access/policy';
import type { ChartScope, PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { defineKeyset } from '../../db/keyset';
import { documentFiles, documentReads, documents } from '../../db/schema/documents';
import { practices } from '../../db/schema/practices';
import { bind, defineStatement, isAnyOf } from '../../db/statements';
import type { Download } from '../../http/download';
import { practiceColumns } from '../practices/practices';
import { createFileDownload, storedFileColumns } from './file-download';

export const newestFirst = defineKeyset(
  'desc',
  [documents.sentAt, 'timestamptz'],
  [documents.id, 'text'],
);

export const documentColumns = {
  id: documents.id,
  practiceId: documents.practiceId,
  title: documents.title,
  kind: documents.kind,
  url: documents.url,
  body: documents.body,
  sentAt: documents.sentAt,
  position: newestFirst.position,
};

function isVisibleIn(chartIds: SQL) {
  return and(isAnyOf(documents.chartId, chartIds), isNull(documents.retractedAt));
}

const isVisible = isVisibleIn(bind('chartIds'));
const isRequested = and(eq(documents.id, bind('documentId')), isVisible);
const isOwnReadMark = and(
  eq(documentReads.documentId, documents.id),
  eq(documentReads.accountId, bind('accountId')),
);

/** Takes the parameter `accountId`. */
export function countUnreadDocuments(chartIds: SQL): SQL<number> {
  return sql<number>`(
    select count(*)::int from ${documents}
    where ${isVisibleIn(chartIds)}
      and not exists (select from ${documentReads} where ${isOwnReadMark}))`;
}

function selectDocuments(db: Database) {
  return db
    .select({
      ...documentColumns,
      patientId: sql<string>`${bind('patientId')}::text`,
      readAt: documentReads.readAt,
      practice: practiceColumns,
    })
    .from(documents)
    .innerJoin(practices, eq(practices.id, documents.practiceId))
    .leftJoin(documentReads, isOwnReadMark);
}

const selectDocumentPage = defineStatement((db) =>
  selectDocuments(db)
    .where(and(isVisible, newestFirst.isAfterCursor))
    .orderBy(...newestFirst.orderBy)
    .limit(newestFirst.limit)
    .prepare('select_document_page'),
);

const selectDocument = defineStatement((db) =>
  selectDocuments(db).where(isRequested).prepare('select_document'),
);

const selectFile = defineStatement((db) =>
  db
    .select(storedFileColumns)
    .from(documents)
    .innerJoin(documentFiles, eq(documentFiles.documentId, documents.id))
    .where(isRequested)
    .prepare('select_document_file'),
);

const insertReadMark = defineStatement((db) =>
  db
    .insert(documentReads)
    .values({ documentId: bind('documentId'), accountId: bind('accountId'), readAt: bind('now') })
    .onConflictDoNothing()
    .prepare('insert_document_read'),
);

function getItemParameters({ actor, chartId, patientId, now }: ChartScope, documentId: string) {
  return { documentId, chartIds: [chartId], accountId: actor.id, patientId, now };
}

export function listDocuments(
  db: Database,
  { actor, chartIds, patientId }: PatientScope,
  query: PageQuery,
): Promise<Page<PatientDocument>> {
  return newestFirst.readPage(query, (page) =>
    selectDocumentPage(db).execute({ ...page, chartIds, accountId: actor.id, patientId }),
  );
}

export async function getDocument(
  db: Database,
  scope: ChartScope,
  documentId: string,
): Promise<PatientDocument> {
  const [document] = await selectDocument(db).execute(getItemParameters(scope, documentId));
  if (!document) throw createNotFoundError('id');
  return document;
}

export async function findDocumentFile(
  db: Database,
  scope: ChartScope,
  documentId: string,
): Promise<Download | undefined> {
  const [file] = await selectFile(db).execute(getItemParameters(scope, documentId));
  return file && createFileDownload(db, file);
}

export async function getDocumentFile(
  db: Database,
  scope: ChartScope,
  documentId: string,
): Promise<Download> {
  const file = await findDocumentFile(db, scope, documentId);
  if (!file) throw createNotFoundError('id');
  return file;
}

/** A repeat keeps the first `readAt`. */
export async function markDocumentRead(
  db: Database,
  scope: ChartScope,
  documentId: string,
): Promise<void> {
  // Refuses a retracted document.
  await getDocument(db, scope, documentId);
  await insertReadMark(db).execute(getItemParameters(scope, documentId));
}
