import { addMilliseconds, MAX_VISIT_MINUTES, MINUTE_MS, SCHEDULED_STATUSES } from '@portal/domain';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../access/policy';
import type { ChartScope, PracticeScope } from '../../access/scopes';
import { isOneOf } from '../../db/columns';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { providers } from '../../db/schema/providers';
import { ApiError } from '../../http/api-error';

interface Slot {
  providerId: string;
  startsAt: string;
  durationMinutes: number;
  allowOverlap: boolean;
}

/** Blocks other bookings for the provider until the transaction ends. */
export async function lockProvider(
  transaction: Database,
  scope: ChartScope | PracticeScope,
  providerId: string,
): Promise<{ active: boolean; version: number } | undefined> {
  const [provider] = await transaction
    .select({ active: providers.active, version: providers.version })
    .from(providers)
    .where(and(eq(providers.id, providerId), eq(providers.practiceId, scope.practiceId)))
    .for('no key update');
  return provider;
}

/**
 * Locks the provider's schedule, and refuses an unintended overlap.
 * An exclusion constraint cannot do this, because staff may overlap visits on purpose.
 */
export async function reserveSlot(
  transaction: Database,
  scope: ChartScope,
  appointmentId: string,
  { providerId, startsAt, durationMinutes, allowOverlap }: Slot,
): Promise<void> {
  const provider = await lockProvider(transaction, scope, providerId);
  if (!provider) throw createNotFoundError('providerId');
  if (!provider.active) {
    throw new ApiError('provider_inactive', 'providerId names a deactivated provider.');
  }
  if (allowOverlap) return;

  const [overlapping] = await transaction
    .select({ startsAt: appointments.sortAt, durationMinutes: appointments.durationMinutes })
    .from(appointments)
    .where(
      and(
        eq(appointments.providerId, providerId),
        ne(appointments.id, appointmentId),
        isOneOf(appointments.status, SCHEDULED_STATUSES),
        // The lower bound only narrows the index scan.
        gt(appointments.startsAt, addMilliseconds(startsAt, -MAX_VISIT_MINUTES * MINUTE_MS)),
        lt(appointments.startsAt, addMilliseconds(startsAt, durationMinutes * MINUTE_MS)),
        sql`${appointments.startsAt} + make_interval(mins => ${appointments.durationMinutes}) > ${startsAt}`,
      ),
    )
    .limit(1);
  if (overlapping) {
    throw new ApiError(
      'provider_overlap',
      `startsAt overlaps the provider's ${overlapping.durationMinutes}-minute visit at ` +
        `${overlapping.startsAt}. Set allowOverlap to book it anyway.`,
    );
  }
}
