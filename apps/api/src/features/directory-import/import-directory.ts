import type { FileHandle } from 'node:fs/promises';
import type { ImportProgress, ImportResult } from '@portal/domain';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { findErrorCode } from '../../db/errors';
import { StartupError } from '../../startup-error';
import { InvalidFileError } from '../imports/errors';
import { toProgress } from '../imports/report';
import { detachManagedPractices, mergePractices } from './merge/merge-practices';
import { countProviders, mergeProviders } from './merge/merge-providers';
import { mergeRecords } from './merge/merge-records';
import { stageRows, type StagingOptions } from './stage-rows';

const MAX_FILE_GIGABYTES = 50;
const CHUNK_BYTES = 512 * 1024;
const SERIALIZATION_FAILURE_CODE = '40001';

export interface DirectoryImportOptions extends Omit<StagingOptions, 'onProgress'> {
  /** The NPPES file. The caller closes it. */
  file: FileHandle;
  onProgress?: (progress: ImportProgress) => void;
}

/** Imports in one transaction, so a refused file or an interruption changes nothing. */
export async function importDirectory(
  db: Database,
  { file, onProgress, ...options }: DirectoryImportOptions,
): Promise<ImportResult> {
  const stats = await file.stat();
  if (stats.isDirectory()) {
    throw new InvalidFileError('The path is a directory. Name the npidata_pfile CSV in it.');
  }
  if (stats.size > MAX_FILE_GIGABYTES * 2 ** 30) {
    throw new InvalidFileError(`The file is larger than ${MAX_FILE_GIGABYTES} GB. Split it.`);
  }

  async function runSteps(transaction: Database): Promise<ImportResult> {
    // Waits for another import. Unlike an advisory lock, this precedes the transaction's snapshot.
    await transaction.execute(sql`lock table nppes_records in exclusive mode`);
    await transaction.execute(sql`set local work_mem = '64MB'`);
    await transaction.execute(sql`set local gin_pending_list_limit = '16MB'`);

    const chunks = file.createReadStream({ highWaterMark: CHUNK_BYTES });
    const report = await stageRows(transaction, chunks, {
      ...options,
      onProgress: (rowCount) =>
        onProgress?.(toProgress('reading', rowCount, chunks.bytesRead / stats.size)),
    });
    onProgress?.(toProgress('matching', report.rowCount, 0));
    const changedCount = await mergeRecords(transaction);
    onProgress?.(toProgress('matching', report.rowCount, 0.5));
    await detachManagedPractices(transaction);
    await mergePractices(transaction);
    await mergeProviders(transaction, changedCount, (fraction) =>
      onProgress?.(toProgress('saving', report.rowCount, fraction)),
    );
    return report.toResult(await countProviders(transaction));
  }

  // Committing this first spares practices in use from being locked for the whole import.
  await detachManagedPractices(db);
  try {
    // At this isolation level, the import fails instead of overwriting a concurrent edit by staff.
    return await db.transaction(runSteps, { isolationLevel: 'repeatable read' });
  } catch (error) {
    if (findErrorCode(error) !== SERIALIZATION_FAILURE_CODE) throw error;
    throw new StartupError(
      'A practice changed during the import, which saved nothing: run it again.',
    );
  }
}
