import { type Chart, evaluateRelationship, getGrantEnd } from '@portal/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import { recordChange } from '../../access/audit';
import {
  claimInvite,
  createInvalidInviteError,
  isInviteRedeemable,
} from '../../access/invite-access';
import type { ChartScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { accounts } from '../../db/schema/auth';
import { charts, grants, invites } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { lockAccount } from '../auth/accounts';
import { isSamePerson } from './chart-identity';
import { getChart } from './charts';
import { choosePatientId } from './patient-grouping';

interface InviteGuess {
  codeHash: string;
  /** An account id, or the e-mail address of a sign-up. */
  guesser: string;
  clientAddress: string;
  now: Date;
}

/** The rate-limited step. It runs outside the transaction, so that a failure stays counted. */
export async function assertInviteValid(
  { db, guessLimiter }: Pick<Services, 'db' | 'guessLimiter'>,
  { codeHash, guesser, clientAddress, now }: InviteGuess,
): Promise<void> {
  const limits = [
    { key: ['invite', guesser, clientAddress], maxFailures: 10 },
    { key: ['invite', clientAddress], maxFailures: 150 },
  ];
  const invite = await guessLimiter.checkGuess(limits, async () => {
    const [match] = await db
      .select({ id: invites.id })
      .from(invites)
      .innerJoin(practices, isInviteRedeemable(codeHash, now));
    return match;
  });
  if (!invite) throw createInvalidInviteError();
}

/** Returns the account that holds a chart through this code, to recognize a repeated request. */
export async function findInviteHolder(db: Database, codeHash: string, now: Date) {
  const [holder] = await db
    .select({ id: accounts.id, email: accounts.email })
    .from(invites)
    .innerJoin(grants, eq(grants.inviteId, invites.id))
    .innerJoin(accounts, eq(accounts.id, grants.accountId))
    .where(and(eq(invites.codeHash, codeHash), isGrantActive(now)));
  return holder;
}

export function createAlreadyLinkedError(): ApiError {
  return new ApiError('patient_already_linked', 'The account already holds this patient.');
}

function listHeldCharts(db: Database, scope: ChartScope, person: Chart) {
  return db
    .select({
      chartId: grants.chartId,
      practiceId: grants.practiceId,
      patientId: grants.patientId,
      relationship: grants.relationship,
      isSamePerson: isSamePerson(person),
    })
    .from(grants)
    .innerJoin(charts, eq(charts.id, grants.chartId))
    .where(and(eq(grants.accountId, scope.actor.id), isGrantActive(scope.now)))
    .orderBy(grants.createdAt);
}

/** Grants the invite's chart to the account, and returns the id of the patient that it joins. */
export async function redeemInvite(
  transaction: Database,
  redemption: { accountId: string; codeHash: string; now: Date },
): Promise<string> {
  const { accountId, now } = redemption;
  // Serializes an account's redemptions, so that two charts of one person cannot miss each other.
  await lockAccount(transaction, accountId);

  const { scope, inviteId, relationship } = await claimInvite(transaction, redemption);
  const { chartId, practiceId } = scope;
  const chart = await getChart(transaction, scope);
  // The child may have come of age since the invite was issued.
  if (!evaluateRelationship(relationship, chart, now).allowed) throw createInvalidInviteError();

  const heldCharts = await listHeldCharts(transaction, scope, chart);
  if (heldCharts.some((held) => held.chartId === chartId && held.relationship === relationship)) {
    throw createAlreadyLinkedError();
  }

  // The new grant replaces one that has run out or that names another relationship.
  await transaction
    .update(grants)
    .set({ revokedAt: now.toISOString() })
    .where(
      and(eq(grants.accountId, accountId), eq(grants.chartId, chartId), isNull(grants.revokedAt)),
    );
  const grantId = createId('grant');
  const patientId = choosePatientId(scope, heldCharts);
  await transaction.insert(grants).values({
    id: grantId,
    accountId,
    chartId,
    practiceId,
    patientId,
    inviteId,
    relationship,
    createdAt: now.toISOString(),
    endsAt: getGrantEnd(relationship, chart),
  });
  await recordChange(transaction, scope, 'grant.create', grantId);
  return patientId;
}
