import type { ImportColumns, ImportKind, ImportMapping } from '@portal/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { importMappings } from '../../db/schema/imports';
import { getPractice } from '../practices/practices';
import { MissingColumnsError } from './missing-columns-error';
import { openImportFile } from './readers/open-import-file';
import type { ImportFile } from './records';
import { hasValues } from './source-values';

export interface ImportInput {
  kind: ImportKind;
  bytes: Uint8Array;
  mapping: ImportMapping;
}

/** Opens the file with the practice's conventions and its remembered mapping. */
export async function openPracticeFile(
  db: Database,
  { practiceId, now }: PracticeScope,
  { kind, bytes, mapping }: ImportInput,
): Promise<ImportFile> {
  const practice = await getPractice(db, practiceId);
  const [remembered] = await db
    .select({ mapping: importMappings.mapping })
    .from(importMappings)
    .where(and(eq(importMappings.practiceId, practiceId), eq(importMappings.kind, kind)));
  const rememberedMapping = remembered?.mapping;
  return openImportFile({ kind, bytes, mapping, rememberedMapping, practice, now });
}

/** Stores only what a person chose. Recognized headers are recognized again in each file. */
export async function rememberMapping(
  transaction: Database,
  { practiceId }: PracticeScope,
  { kind, mapping }: ImportInput,
): Promise<void> {
  if (!hasValues(mapping)) return;
  await transaction
    .insert(importMappings)
    .values({ practiceId, kind, mapping })
    .onConflictDoUpdate({
      target: [importMappings.practiceId, importMappings.kind],
      set: { mapping: sql`${importMappings.mapping} || excluded.mapping` },
    });
}

function toImportColumns(
  { format, columns, mapping }: Omit<ImportFile, 'rows'>,
  missingColumns: string | null,
): ImportColumns {
  const entries = Object.entries(mapping).map(([field, column]) => ({ field, column }));
  return { format, columns, mapping: entries, missingColumns };
}

/** Succeeds even without a required column, so that staff can map it. */
export async function describeColumns(
  db: Database,
  scope: PracticeScope,
  input: ImportInput,
): Promise<ImportColumns> {
  try {
    return toImportColumns(await openPracticeFile(db, scope, input), null);
  } catch (error) {
    if (!(error instanceof MissingColumnsError)) throw error;
    return toImportColumns(error.layout, error.message);
  }
}
