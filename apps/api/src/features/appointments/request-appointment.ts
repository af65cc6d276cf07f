import type { Appointment, AppointmentRequest } from '@portal/domain';
import { and, desc, eq } from 'drizzle-orm';
import { recordChange } from '../../access/audit';
import { selectChart } from '../../access/patient-access';
import type { ChartScope, PatientScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { createId } from '../../db/ids';
import { appointments } from '../../db/schema/appointments';
import { getOnlyRow } from '../../db/statements';
import type { Services } from '../../services';
import { findIdByIdempotencyKey, identifyRequest, type RequestIdentity } from './idempotency';
import { getAppointment } from './queries';
import { assertWindowsNotPast, getRequestableProvider } from './request-form';
import { publishAppointmentChange } from './transition';

type RequestRow = Omit<AppointmentRequest, 'patientId'> & RequestIdentity;

async function getIdOfIdenticalRequest(db: Database, { chartId }: ChartScope, row: RequestRow) {
  const rows = await db
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(eq(appointments.chartId, chartId), eq(appointments.requestHash, row.requestHash)))
    .orderBy(desc(eq(appointments.status, 'requested')), desc(appointments.createdAt))
    .limit(1);
  return getOnlyRow(rows).id;
}

/** Returns the id of the new request, or of the stored one that it repeats. */
async function insertRequest(db: Database, scope: ChartScope, row: RequestRow): Promise<string> {
  assertWindowsNotPast(row.preferredWindows, scope.now);
  const now = scope.now.toISOString();
  return db.transaction(async (transaction) => {
    const [inserted] = await transaction
      .insert(appointments)
      .values({
        ...row,
        id: createId('appointment'),
        chartId: scope.chartId,
        practiceId: scope.practiceId,
        status: 'requested',
        createdAt: now,
        updatedAt: now,
      })
      .onConflictDoNothing()
      .returning({ id: appointments.id });
    if (!inserted) {
      const replayedId = await findIdByIdempotencyKey(transaction, scope, row);
      return replayedId ?? getIdOfIdenticalRequest(transaction, scope, row);
    }
    await recordChange(transaction, scope, 'appointment.request', inserted.id);
    return inserted.id;
  });
}

export async function requestAppointment(
  { db, live, floodLimiter }: Pick<Services, 'db' | 'live' | 'floodLimiter'>,
  scope: PatientScope,
  { providerId, reason, visitType, preferredWindows }: AppointmentRequest,
  idempotencyKey: string | undefined,
): Promise<Appointment> {
  await floodLimiter.countRequest('appointmentRequest', scope.actor.id);
  const practiceIds = scope.charts.map((chart) => chart.practiceId);
  const provider = await getRequestableProvider(db, providerId, practiceIds);
  const chart = selectChart(scope, provider.practiceId);

  const form = { providerId, reason, visitType, preferredWindows };
  const row = { ...form, ...identifyRequest(form, idempotencyKey) };
  // A replay is looked up first, because its windows may have passed since the first attempt.
  const id =
    (await findIdByIdempotencyKey(db, chart, row)) ?? (await insertRequest(db, chart, row));

  const appointment = await getAppointment(db, chart, id);
  publishAppointmentChange(live, appointment);
  return appointment;
}
