import { type FieldError, toFieldError } from '@portal/domain';
import * as v from 'valibot';
import { InvalidInputError } from './api-error';

const MAX_REPORTED_FIELDS = 30;

export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;

  const firstErrorByField = new Map<string, FieldError>();
  for (const error of result.issues.map(toFieldError)) {
    if (!firstErrorByField.has(error.field)) firstErrorByField.set(error.field, error);
  }
  throw new InvalidInputError([...firstErrorByField.values()].slice(0, MAX_REPORTED_FIELDS));
}
