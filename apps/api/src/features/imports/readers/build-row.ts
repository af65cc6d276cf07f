import type { ImportRecord, ImportRow } from '../records';
import { InvalidRowError } from './errors';

/** `readRecord` may append to `warnings`, throw an InvalidRowError, or return undefined to skip. */
export function buildRow(
  origin: Pick<ImportRow, 'row' | 'cells'>,
  readRecord: (warnings: string[]) => ImportRecord | undefined,
): ImportRow {
  const warnings: string[] = [];
  try {
    const record = readRecord(warnings);
    if (!record) return { type: 'skip', ...origin };
    return { type: 'record', ...origin, record, ...(warnings.length > 0 && { warnings }) };
  } catch (error) {
    if (!(error instanceof InvalidRowError)) throw error;
    return { type: 'rejection', ...origin, reason: error.message };
  }
}
