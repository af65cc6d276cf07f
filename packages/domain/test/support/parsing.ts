import * as v from 'valibot';
import { toFieldError } from '../../src';

export function findFirstError(schema, input) {
  const result = v.safeParse(schema, input);
  return result.success ? undefined : toFieldError(result.issues[0]);
}
