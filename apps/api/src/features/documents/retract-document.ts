import type { StaffDocument } from '@portal/domain';
import { and, isNull } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { documents } from '../../db/schema/documents';
import { getStaffDocument, isScopedDocument } from './staff-queries';

/** Needs no license, so that an error can always be corrected. A repeat changes nothing. */
export function retractDocument(
  db: Database,
  scope: ChartScope,
  documentId: string,
): Promise<StaffDocument> {
  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(documents)
      .set({ retractedAt: scope.now.toISOString() })
      .where(and(isScopedDocument(scope, documentId), isNull(documents.retractedAt)));
    if (rowCount) await recordChange(transaction, scope, 'document.retract', documentId);
    return getStaffDocument(transaction, scope, documentId);
  });
}
