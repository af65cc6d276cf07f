import { ApiError } from '../../http/api-error';
import type { ImportFile } from './records';

/** Carries the file's layout, so that staff can map the columns that were not recognized. */
export class MissingColumnsError extends ApiError {
  constructor(
    detail: string,
    readonly layout: Omit<ImportFile, 'rows'>,
  ) {
    super('missing_import_column', detail);
  }
}
