import { ApiError } from '../../../http/api-error';

/** Refuses the whole file. `detail` names the cause and the fix. */
export class InvalidFileError extends ApiError {
  constructor(detail: string) {
    super('invalid_import_file', detail);
  }
}

/** Rejects one row. Staff see the message, which must not quote patient data. */
export class InvalidRowError extends Error {}
