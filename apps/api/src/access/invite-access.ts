import type { Relationship } from '@portal/domain';
import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { invites } from '../db/schema/patients';
import { practices } from '../db/schema/practices';
import { ApiError } from '../http/api-error';
import type { ChartScope } from './scopes';
import { sealScope } from './seal';

export function createInvalidInviteError(): ApiError {
  return new ApiError('invalid_invite_code', 'inviteCode is unknown, expired or already used.');
}

export function isInvalidInviteError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalid_invite_code';
}

/** A condition on `invites` and `practices`. */
export function isInviteRedeemable(codeHash: string, now: Date): SQL | undefined {
  return and(
    eq(invites.codeHash, codeHash),
    isNull(invites.usedAt),
    gt(invites.expiresAt, now.toISOString()),
    eq(practices.id, invites.practiceId),
    practices.subscribed,
  );
}

/**
 * Marks an invite as used and returns the access that it proves. The row lock admits one of
 * several concurrent claims, and a rollback leaves the code unused.
 */
export async function claimInvite(
  transaction: Database,
  { accountId, codeHash, now }: { accountId: string; codeHash: string; now: Date },
): Promise<{ scope: ChartScope; inviteId: string; relationship: Relationship }> {
  const [invite] = await transaction
    .update(invites)
    .set({ usedAt: now.toISOString() })
    .from(practices)
    .where(isInviteRedeemable(codeHash, now))
    .returning({
      inviteId: invites.id,
      chartId: invites.chartId,
      practiceId: invites.practiceId,
      relationship: invites.relationship,
      isSubscribed: practices.subscribed,
    });
  if (!invite) throw createInvalidInviteError();

  const { inviteId, relationship, ...chart } = invite;
  const actor = { kind: 'patient', id: accountId } as const;
  const scope = sealScope({ actor, now, patientId: chart.chartId, ...chart });
  return { scope, inviteId, relationship };
}
