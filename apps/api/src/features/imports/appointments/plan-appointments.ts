import { assertSubscribed } from '../../../access/license';
import { iterateWithoutBlocking } from '../batches';
import { InvalidRowError } from '../errors';
import type { ChartIndex } from '../patients/chart-index';
import { loadChartIndex } from '../patients/load-charts';
import { filterRecordRows, type ImportContext, type Planner } from '../planner';
import { loadProviderIndex, type ProviderIndex } from '../providers/provider-index';
import type { AppointmentRecord, RecordRow, RowOrigin } from '../records';
import type { ImportReport, Outcome } from '../report';
import { assertNotOutdated, claimValues, rememberValues } from '../source-values';
import { AppointmentIndex, isScheduled } from './appointment-index';
import { buildLikelyMoveSteps, type NewLikelyMove } from './likely-moves';
import {
  type AppointmentValues,
  listAppointmentIds,
  loadAppointments,
  type TrackedAppointment,
} from './load-appointments';
import {
  changeAppointment,
  createAppointment,
  isCancellation,
  pickSourceChanges,
} from './merge-appointment';
import { buildAppointmentSteps } from './save-appointments';

type AppointmentRow = RecordRow<AppointmentRecord>;

interface Schedule extends ImportContext {
  charts: ChartIndex;
  providers: ProviderIndex;
  appointments: AppointmentIndex;
  likelyMoves: NewLikelyMove[];
  report: ImportReport;
}

/** A row whose references are resolved. */
interface ResolvedRow extends RowOrigin {
  sourceId: string | undefined;
  chartId: string;
  values: AppointmentValues;
  /** The appointment is in the future and not canceled. */
  isUpcoming: boolean;
  isPatientDeceased: boolean;
  isProviderActive: boolean;
}

/** Returns undefined for a cancellation that has no time and names no known appointment. */
function resolveRow(
  schedule: Schedule,
  { row, revision, record }: AppointmentRow,
): ResolvedRow | undefined {
  const { sourceId, durationMinutes, status, visitType, reason } = record;
  const startsAt =
    record.startsAt ?? schedule.appointments.findBySourceId(sourceId)?.imported?.startsAt;
  if (!startsAt) return undefined;
  const chart = schedule.charts.getChart(record.patient);
  const provider = schedule.providers.getProvider(record.provider);
  return {
    row,
    revision,
    sourceId,
    chartId: chart.id,
    values: { providerId: provider.id, startsAt, durationMinutes, status, visitType, reason },
    isUpcoming: new Date(startsAt) > schedule.scope.now && !isCancellation(record),
    isPatientDeceased: chart.current.deceased,
    isProviderActive: provider.current.active,
  };
}

function assertProviderBookable({ isUpcoming, isProviderActive }: ResolvedRow): void {
  if (isUpcoming && !isProviderActive)
    throw new InvalidRowError('The provider is no longer active.');
}

/** Decides whether the id of a closed appointment now stands for another appointment. */
function isRebooked(
  { appointments }: Schedule,
  appointment: TrackedAppointment,
  resolved: ResolvedRow,
): boolean {
  const { chartId, values, sourceId } = resolved;
  if (isScheduled(appointment) || !resolved.isUpcoming || appointment.claim) return false;
  const replacement = appointments.findBySlot(chartId, values, sourceId);
  if (replacement && isScheduled(replacement)) return true;

  const { current, imported } = appointment;
  const isCanceledOnlyHere =
    current.status === 'cancelled' &&
    current.cancelCause !== 'no_show' &&
    imported?.status !== 'cancelled';
  return !isCanceledOnlyHere && ![current.startsAt, imported?.startsAt].includes(values.startsAt);
}

function findAppointment(
  schedule: Schedule,
  resolved: ResolvedRow,
): TrackedAppointment | undefined {
  const { chartId, values, sourceId } = resolved;
  const linked = schedule.appointments.findBySourceId(sourceId);
  if (linked) {
    if (linked.chartId !== chartId) {
      throw new InvalidRowError('The appointment ID belongs to a visit of a different patient.');
    }
    assertNotOutdated(linked, resolved);
    if (!isRebooked(schedule, linked, resolved)) return linked;
    schedule.appointments.releaseSourceId(linked);
  }
  return schedule.appointments.findBySlot(chartId, values, sourceId);
}

function updateAppointment(
  schedule: Schedule,
  appointment: TrackedAppointment,
  resolved: ResolvedRow,
): Outcome {
  const incoming = claimValues(appointment, resolved, resolved.values);
  const changes = pickSourceChanges(appointment, incoming);
  if (changes.startsAt || changes.providerId) assertProviderBookable(resolved);
  const previousStart = appointment.current.startsAt;
  const outcome = changeAppointment(schedule, appointment, changes);
  if (appointment.current.startsAt !== previousStart) {
    const direction = appointment.current.startsAt < previousStart ? 'an earlier' : 'a later';
    schedule.report.addNotableChange(resolved.row, `The visit moves to ${direction} time.`);
  }
  rememberValues(appointment, incoming, resolved);
  schedule.appointments.addAppointment(appointment);
  return outcome;
}

function planMatchingRow(schedule: Schedule, resolved: ResolvedRow): Outcome | 'deferred' {
  const appointment = findAppointment(schedule, resolved);
  if (!appointment) return 'deferred';
  // Without ids, a slot that was canceled and booked again has two rows.
  const isBookedInFile = appointment.claim && !isCancellation(appointment.claim.values);
  if (isBookedInFile && !resolved.sourceId && isCancellation(resolved.values)) return 'skipped';
  return updateAppointment(schedule, appointment, resolved);
}

function planRemainingRow(schedule: Schedule, resolved: ResolvedRow): Outcome {
  // An earlier row may have added the appointment by now.
  const outcome = planMatchingRow(schedule, resolved);
  if (outcome !== 'deferred') return outcome;

  const { appointments } = schedule;
  const { chartId, values, sourceId, isUpcoming } = resolved;
  const bookedHere = !isCancellation(values) && appointments.findBookedHere(chartId, values);
  if (bookedHere) return updateAppointment(schedule, bookedHere, resolved);
  if (isUpcoming && resolved.isPatientDeceased) return 'skipped';
  assertProviderBookable(resolved);

  const origin = isUpcoming && !sourceId && appointments.takeMoveOrigin(chartId, values);
  if (origin) {
    schedule.likelyMoves.push({ origin, values });
    return 'likelyMove';
  }
  const appointment = createAppointment(schedule, chartId, values);
  rememberValues(appointment, claimValues(appointment, resolved, values), resolved);
  appointments.addAppointment(appointment);
  return 'created';
}

async function loadSchedule(
  context: ImportContext,
  rows: AppointmentRow[],
  report: ImportReport,
): Promise<Schedule> {
  const patients = rows.map(({ record }) => record.patient);
  const sourceIds = rows.map(({ record }) => record.sourceId);
  const charts = await loadChartIndex(context, patients);
  const chartIds = [...charts.charts].map(({ id }) => id);
  const storedAppointments = await loadAppointments(
    context,
    await listAppointmentIds(context, chartIds, sourceIds),
  );
  const appointments = new AppointmentIndex(context.scope.now);
  for await (const appointment of iterateWithoutBlocking(storedAppointments)) {
    appointments.addAppointment(appointment);
  }
  const providers = await loadProviderIndex(context);
  return { ...context, charts, providers, appointments, likelyMoves: [], report };
}

export const planAppointments: Planner = async (context, allRows, report) => {
  assertSubscribed(context.scope);
  const rows = filterRecordRows(allRows, 'appointment');
  const schedule = await loadSchedule(context, rows, report);
  const planPass = (passRows: AppointmentRow[], planRow: typeof planMatchingRow) =>
    report.planRows(passRows, (row) => {
      const resolved = resolveRow(schedule, row);
      return resolved ? planRow(schedule, resolved) : 'skipped';
    });

  // Of two rows for one slot, the one that still stands is linked to an appointment booked here.
  const cancellationsLast = [
    ...rows.filter(({ record }) => !isCancellation(record)),
    ...rows.filter(({ record }) => isCancellation(record)),
  ];
  const remainingRows = await planPass(cancellationsLast, planMatchingRow);
  await planPass(remainingRows, planRemainingRow);
  return [
    ...buildAppointmentSteps(context, [...schedule.appointments.appointments]),
    ...buildLikelyMoveSteps(context, schedule.likelyMoves),
  ];
};
