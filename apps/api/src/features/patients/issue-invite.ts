import {
  addMilliseconds,
  buildInviteUrl,
  DAY_MS,
  evaluateRelationship,
  getDefaultRelationship,
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type Relationship,
} from '@portal/domain';
import { customAlphabet } from 'nanoid';
import { recordChange } from '../../access/audit';
import { assertSubscribed } from '../../access/license';
import type { ChartScope } from '../../access/scopes';
import { createId } from '../../db/ids';
import { invites } from '../../db/schema/patients';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { getChart } from './charts';

const INVITE_LIFETIME_MS = 14 * DAY_MS;

const createInviteCode = customAlphabet(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

export type InviteServices = Pick<Services, 'db' | 'hashInviteCode' | 'patientAppUrl'>;

/** Returns a new invite, and the row that stores its hash. */
export function generateInvite(
  { hashInviteCode, patientAppUrl }: InviteServices,
  { chartId, practiceId, now }: ChartScope,
  relationship: Relationship,
): { invite: Invite; row: typeof invites.$inferInsert } {
  const id = createId('invite');
  const code = createInviteCode();
  const expiresAt = addMilliseconds(now, INVITE_LIFETIME_MS);
  return {
    invite: { code, url: buildInviteUrl(patientAppUrl, code), relationship, expiresAt },
    row: { id, chartId, practiceId, codeHash: hashInviteCode(code), relationship, expiresAt },
  };
}

/** Returns the only copy of the code. */
export async function issueInvite(
  services: InviteServices,
  scope: ChartScope,
  chosenRelationship: Relationship | undefined,
): Promise<Invite> {
  assertSubscribed(scope);
  const { db } = services;
  const { now } = scope;
  const chart = await getChart(db, scope);
  if (chart.deceased) throw new ApiError('patient_deceased', 'The patient is marked as deceased.');
  const relationship = chosenRelationship ?? getDefaultRelationship(chart, now);
  const verdict = evaluateRelationship(relationship, chart, now);
  if (!verdict.allowed) {
    throw new ApiError(
      verdict.reason,
      `relationship ${relationship} requires a patient younger than ${chart.childAccessEndAge}.`,
    );
  }

  const { invite, row } = generateInvite(services, scope, relationship);
  await db.transaction(async (transaction) => {
    await transaction.insert(invites).values(row);
    await recordChange(transaction, scope, 'invite.create', row.id);
  });
  return invite;
}
