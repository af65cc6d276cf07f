import * as v from 'valibot';
import { expect, test } from 'vitest';
import { formatInviteCode, InviteCodeSchema } from '../../src';

test.for([
  ['as printed', formatInviteCode('K7QM2XWD')],
  ['in lowercase', 'k7qm2xwd'],
  ['with spaces', ' K7 QM 2X WD\n'],
  ['with an en dash', 'K7QM–2XWD'],
  ['with a minus sign', 'K7QM\u22122XWD'],
  ['with direction marks', '\u202AK7QM-2XWD\u202C'],
  ['in full-width characters', 'Ｋ７ＱＭ－２ＸＷＤ'],
])('an invite code is accepted %s', ([, input]) => {
  expect(v.parse(InviteCodeSchema, input)).toBe('K7QM2XWD');
});
