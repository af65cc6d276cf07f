import type { ImportLayout } from '@portal/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { PracticeScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { importMappings } from '../../db/schema/imports';
import { getPractice } from '../practices/practices';
import { MissingColumnsError } from './errors';
import type { FileLayout, ImportFile, ImportInput } from './records';
import { hasValues } from './source-values';

/** Opens the file with the practice's conventions and its remembered mapping. */
export async function openPracticeFile(
  db: Database,
  { practiceId, now }: PracticeScope,
  input: ImportInput,
): Promise<ImportFile> {
  const practice = await getPractice(db, practiceId);
  const [remembered] = await db
    .select({ mapping: importMappings.mapping })
    .from(importMappings)
    .where(and(eq(importMappings.practiceId, practiceId), eq(importMappings.kind, input.kind)));
  // Loaded on demand, so that the readers' libraries do not slow the server's start.
  const { openImportFile } = await import('./readers/open-import-file');
  return openImportFile({ ...input, rememberedMapping: remembered?.mapping, practice, now });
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

function toImportLayout(
  { format, columns, mapping }: FileLayout,
  missingColumns: string | null,
): ImportLayout {
  const entries = Object.entries(mapping).map(([field, column]) => ({ field, column }));
  return { format, columns, mapping: entries, missingColumns };
}

/** Succeeds even without a required column, so that staff can map it. */
export async function describeLayout(
  db: Database,
  scope: PracticeScope,
  input: ImportInput,
): Promise<ImportLayout> {
  try {
    return toImportLayout(await openPracticeFile(db, scope, input), null);
  } catch (error) {
    if (!(error instanceof MissingColumnsError)) throw error;
    return toImportLayout(error.layout, error.message);
  }
}
