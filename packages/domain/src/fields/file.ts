import * as v from 'valibot';
import { failWith } from './field-errors';

/** The content of an uploaded file. The route limits its size while it is received. */
export const FileSchema = v.pipe(
  v.instance<new () => Uint8Array>(Uint8Array),
  v.check((bytes) => bytes.length > 0, failWith('empty_file')),
);
