import type { Reachability } from '@portal/domain';
import { isNotNull, type SQL, sql } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import { accounts, sessions } from '../../db/schema/auth';
import { devices } from '../../db/schema/notifications';
import { charts, grants } from '../../db/schema/patients';

/** A condition on `accounts`. */
export const hasVerifiedEmail = isNotNull(accounts.emailVerifiedAt);

/** A condition on `accounts`. A token that the push service rejected has no row in `devices`. */
export function hasPushDevice(now: SQL | Date): SQL {
  return sql`exists (
    select from ${sessions}
    join ${devices} on ${devices.sessionId} = ${sessions.id}
    where ${sessions.accountId} = ${accounts.id} and ${sessions.expiresAt} > ${now})`;
}

/** A column for a query that joins `charts`. It ignores toggles, which are the patient's choice. */
export function selectReachability(now: Date): SQL<Reachability> {
  return sql`case when ${charts.deceased} then 'deceased' else (
    select case bool_or(${hasVerifiedEmail} or ${hasPushDevice(now)})
      when true then 'reachable' when false then 'no_channel' else 'no_account' end
    from ${grants}
    join ${accounts} on ${accounts.id} = ${grants.accountId}
    where ${grants.chartId} = ${charts.id} and ${isGrantActive(now)}) end`;
}
