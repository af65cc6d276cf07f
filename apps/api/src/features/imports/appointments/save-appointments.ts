import { inArray } from 'drizzle-orm';
import type { Database } from '../../../db/database';
import { appointments } from '../../../db/schema/appointments';
import { grants } from '../../../db/schema/patients';
import { findNoticeKind } from '../../notifications/appointment-notices';
import type { ChartNotice } from '../../notifications/chart-notice-schema';
import { enqueueChartNotices } from '../../notifications/chart-notices';
import { rebuildReminders } from '../../notifications/reminders';
import { splitIntoBatches } from '../batches';
import type { ImportContext, WriteStep } from '../planner';
import { buildSourceValueSteps } from '../source-values';
import {
  buildAnalyzeSteps,
  buildAuditSteps,
  buildInsertSteps,
  buildUpdateSteps,
} from '../write-steps';
import type { TrackedAppointment } from './load-appointments';

/** Nobody is told of a past visit, or of one that is already closed when it is first imported. */
function listNotices(appointment: TrackedAppointment, now: Date): ChartNotice[] {
  const { id, chartId, isNew, current, actions } = appointment;
  if (new Date(current.startsAt) <= now || (isNew && current.status !== 'confirmed')) return [];
  return actions.flatMap((action) => {
    const kind = action !== 'update' && findNoticeKind(action, current);
    return kind ? [{ kind, chartId, id }] : [];
  });
}

/** Omits charts without an account, whose jobs would only delay other notifications. */
async function enqueueNotices(transaction: Database, notices: ChartNotice[]): Promise<void> {
  if (notices.length === 0) return;
  const chartIds = notices.map(({ chartId }) => chartId);
  const heldCharts = await transaction
    .selectDistinct({ chartId: grants.chartId })
    .from(grants)
    .where(inArray(grants.chartId, chartIds));
  const heldChartIds = new Set(heldCharts.map(({ chartId }) => chartId));
  await enqueueChartNotices(
    transaction,
    notices.filter(({ chartId }) => heldChartIds.has(chartId)),
  );
}

function buildNotificationSteps(
  { scope: { now }, practice }: ImportContext,
  allAppointments: TrackedAppointment[],
): WriteStep[] {
  const withTransition = allAppointments.filter(({ actions }) =>
    actions.some((name) => name !== 'update'),
  );
  return splitIntoBatches(withTransition).map((batch) => async (transaction) => {
    const states = batch.map(({ id, current }) => ({ id, practice, ...current }));
    const notices = batch.flatMap((appointment) => listNotices(appointment, now));
    await rebuildReminders(transaction, states, now);
    await enqueueNotices(transaction, notices);
  });
}

/** Updates come last, so that their row locks delay a check-in only briefly. */
export function buildAppointmentSteps(
  context: ImportContext,
  allAppointments: TrackedAppointment[],
): WriteStep[] {
  const { scope } = context;
  const { practiceId } = scope;
  const now = scope.now.toISOString();
  const newAppointments = allAppointments.filter(({ isNew }) => isNew);
  const changedAppointments = allAppointments.filter(
    ({ isNew, actions }) => !isNew && actions.length > 0,
  );
  const changes = allAppointments.flatMap((appointment) =>
    appointment.actions.map((action) => ({ appointment, action })),
  );
  return [
    ...buildInsertSteps(appointments, newAppointments, ({ id, chartId, current }) => ({
      id,
      chartId,
      practiceId,
      createdAt: now,
      ...current,
    })),
    ...buildAnalyzeSteps(appointments, newAppointments.length),
    ...buildNotificationSteps(context, newAppointments),
    ...buildSourceValueSteps(practiceId, 'appointments', allAppointments),
    ...buildAuditSteps(scope, changes, ({ appointment, action }) => ({
      action: `appointment.${action}`,
      chartId: appointment.chartId,
      subjectId: appointment.id,
    })),
    ...buildUpdateSteps(appointments, 'id', changedAppointments, ({ id, version, current }) => ({
      id,
      version,
      ...current,
      updatedAt: now,
    })),
    ...buildNotificationSteps(context, changedAppointments),
  ];
}
