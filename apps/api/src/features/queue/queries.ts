import { addMilliseconds, DAY_MS, type QueueVisit, SCHEDULED_STATUSES } from '@portal/domain';
import { and, between, eq, or } from 'drizzle-orm';
import type { FamilyScope } from '../../access/scopes';
import { isOneOf } from '../../db/columns';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { charts } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { providers } from '../../db/schema/providers';
import { bind, defineStatement, isAnyOf } from '../../db/statements';
import { isUpcoming } from '../appointments/queries';
import { queueColumns, toPracticeDate } from './columns';

/** Only narrows the index scan. It exceeds the 25 hours of a day with a clock change. */
const SCAN_RADIUS_MS = 2 * DAY_MS;

const selectQueueVisits = defineStatement((db) =>
  db
    .select({
      chartId: appointments.chartId,
      visit: {
        id: appointments.id,
        practiceId: appointments.practiceId,
        calledAt: appointments.calledAt,
        staffNote: appointments.staffNote,
        version: appointments.version,
        patientFirstName: charts.firstName,
        providerName: providers.name,
        ...queueColumns,
      },
    })
    .from(appointments)
    .innerJoin(providers, eq(providers.id, appointments.providerId))
    .innerJoin(practices, eq(practices.id, appointments.practiceId))
    .innerJoin(charts, eq(charts.id, appointments.chartId))
    .where(
      and(
        isAnyOf(appointments.chartId, bind('chartIds')),
        between(appointments.sortAt, bind('scanStart'), bind('scanEnd')),
        isOneOf(appointments.status, SCHEDULED_STATUSES),
        or(
          eq(toPracticeDate(appointments.startsAt), toPracticeDate(bind('now'))),
          // A wait can span midnight.
          and(eq(appointments.status, 'checked_in'), isUpcoming),
        ),
      ),
    )
    .orderBy(appointments.sortAt, appointments.id)
    .prepare('select_queue_visits'),
);

/** Lists today's open visits of all the account's patients. */
export async function listQueueVisits(db: Database, scope: FamilyScope): Promise<QueueVisit[]> {
  const rows = await selectQueueVisits(db).execute({
    chartIds: scope.chartIds,
    now: scope.now,
    scanStart: addMilliseconds(scope.now, -SCAN_RADIUS_MS),
    scanEnd: addMilliseconds(scope.now, SCAN_RADIUS_MS),
  });
  return scope.charts.flatMap(({ chartId, patientId }) =>
    rows.filter((row) => row.chartId === chartId).map(({ visit }) => ({ ...visit, patientId })),
  );
}
