import * as v from 'valibot';
import { createRequiredTextSchema, normalizeCode } from '../fields/text';

/** Omits the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

/** Normalizes only. A malformed code gets the same refusal as an unknown one. */
export const InviteCodeSchema = v.pipe(createRequiredTextSchema(64), v.transform(normalizeCode));

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
