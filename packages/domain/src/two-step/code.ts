import * as v from 'valibot';
import { createRequiredTextSchema, normalizeCode } from '../fields/text';

/** Normalizes only. A malformed code gets the same refusal as a wrong one. */
export const TwoStepCodeSchema = v.pipe(createRequiredTextSchema(64), v.transform(normalizeCode));

/** Splits a secret or a recovery code into groups of four characters. */
export function formatInGroups(code: string, separator: string): string {
  return (code.match(/.{1,4}/g) ?? []).join(separator);
}
