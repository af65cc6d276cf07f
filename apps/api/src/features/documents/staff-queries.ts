import type { Page, StaffDocument, StaffDocumentQuery } from '@portal/domain';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../access/policy';
import type { ChartScope, PracticeScope } from '../../access/scopes';
import { recordPageReads } from '../../access/staff-access';
import type { Database } from '../../db/database';
import { documentFiles, documentReads, documents } from '../../db/schema/documents';
import { charts } from '../../db/schema/patients';
import { getOnlyRow } from '../../db/statements';
import type { Download } from '../../http/download';
import { chartColumns } from '../patients/charts';
import { createFileDownload, storedFileColumns } from './file-download';
import { documentColumns, newestFirst } from './queries';

const firstReadAt: SQL<string | null> = sql`(
  select min(${documentReads.readAt}) from ${documentReads}
  where ${documentReads.documentId} = ${documents.id})`.mapWith(documentReads.readAt);

export function isScopedDocument(scope: ChartScope, documentId: string) {
  return and(eq(documents.id, documentId), eq(documents.chartId, scope.chartId));
}

function selectStaffDocuments(db: Database) {
  return db
    .select({
      ...documentColumns,
      patientId: documents.chartId,
      patient: chartColumns,
      readAt: firstReadAt,
      retractedAt: documents.retractedAt,
    })
    .from(documents)
    .innerJoin(charts, eq(charts.id, documents.chartId));
}

export async function listStaffDocuments(
  db: Database,
  scope: PracticeScope,
  query: StaffDocumentQuery,
): Promise<Page<StaffDocument>> {
  const results = await newestFirst.readPage(query, (page) =>
    selectStaffDocuments(db)
      .where(
        and(
          eq(documents.practiceId, scope.practiceId),
          query.patientId ? eq(documents.chartId, query.patientId) : undefined,
          newestFirst.isAfterCursor,
        ),
      )
      .orderBy(...newestFirst.orderBy)
      .limit(newestFirst.limit)
      .execute(page),
  );
  return recordPageReads(db, scope, results, (document) => document.patientId);
}

export async function getStaffDocument(
  db: Database,
  scope: ChartScope,
  documentId: string,
): Promise<StaffDocument> {
  return getOnlyRow(await selectStaffDocuments(db).where(isScopedDocument(scope, documentId)));
}

export async function getStaffDocumentFile(
  db: Database,
  scope: ChartScope,
  documentId: string,
): Promise<Download> {
  const [file] = await db
    .select(storedFileColumns)
    .from(documents)
    .innerJoin(documentFiles, eq(documentFiles.documentId, documents.id))
    .where(isScopedDocument(scope, documentId));
  if (!file) throw createNotFoundError('id');
  return createFileDownload(db, file);
}
