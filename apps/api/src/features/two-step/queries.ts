import type { TwoStepStatus } from '@portal/domain';
import { eq } from 'drizzle-orm';
import type { ActorContext } from '../../access/scopes';
import type { Database } from '../../db/database';
import { accounts } from '../../db/schema/auth';
import { practices, staffMembers } from '../../db/schema/practices';
import { twoStepCredentials } from '../../db/schema/two-step';
import { bind, defineStatement } from '../../db/statements';

const selectStatus = defineStatement((db) =>
  db
    .select({ hashes: twoStepCredentials.recoveryCodeHashes, required: practices.requireTwoStep })
    .from(accounts)
    .leftJoin(twoStepCredentials, eq(twoStepCredentials.accountId, accounts.id))
    .leftJoin(staffMembers, eq(staffMembers.accountId, accounts.id))
    .leftJoin(practices, eq(practices.id, staffMembers.practiceId))
    .where(eq(accounts.id, bind('accountId')))
    .prepare('select_two_step_status'),
);

/** A practice key has no account, so two-step is neither enabled nor required for it. */
export async function getTwoStepStatus(
  db: Database,
  { actor }: ActorContext,
): Promise<TwoStepStatus> {
  const [row] = await selectStatus(db).execute({ accountId: actor.id });
  return {
    enabled: Boolean(row?.hashes),
    required: row?.required ?? false,
    recoveryCodeCount: row?.hashes?.length ?? 0,
  };
}
