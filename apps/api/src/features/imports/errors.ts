import { ApiError } from '../../http/api-error';
import type { FileLayout } from './records';

/** Rejects one row. Staff see the message, so it must not quote patient data. */
export class InvalidRowError extends Error {}

/** Refuses the whole file. `detail` names the cause and the fix. */
export class InvalidFileError extends ApiError {
  constructor(detail: string) {
    super('invalid_import_file', detail);
  }
}

/** Carries the file's layout, so that staff can map the columns that were not recognized. */
export class MissingColumnsError extends ApiError {
  constructor(
    detail: string,
    readonly layout: FileLayout,
  ) {
    super('missing_import_column', detail);
  }
}

export class ConcurrentChangeError extends ApiError {
  constructor() {
    super('version_conflict', 'A record changed during the import. Nothing was saved: try again.');
  }
}
