import { assertSubscribed } from '../../../access/license';
import { forEachInBatches } from '../batches';
import type { ChartIndex } from '../patients/chart-index';
import { loadChartIndex } from '../patients/load-charts';
import { filterRecordRows, type ImportContext, type Planner } from '../planner';
import { loadProviderIndex, type ProviderIndex } from '../providers/provider-index';
import type { AppointmentRecord, RecordRow } from '../records';
import { type Outcome, RowRejection } from '../report';
import { claimValues, rememberValues } from '../source-values';
import { buildLikelyMoveSteps, type NewLikelyMove } from './likely-moves';
import { listVisitIds, loadVisits, type TrackedVisit, type VisitValues } from './load-visits';
import { changeVisit, createVisit, isCancellation, pickSourceChanges } from './merge-visit';
import { buildVisitSteps } from './save-visits';
import { isScheduled, VisitIndex } from './visit-index';

type AppointmentRow = RecordRow<AppointmentRecord>;

interface Schedule extends ImportContext {
  charts: ChartIndex;
  providers: ProviderIndex;
  visits: VisitIndex;
  likelyMoves: NewLikelyMove[];
}

/** A row whose references are resolved. */
interface ResolvedRow {
  row: number;
  sourceId: string | undefined;
  chartId: string;
  values: VisitValues;
  /** The visit is in the future and not canceled. */
  isUpcoming: boolean;
  isPatientDeceased: boolean;
  isProviderActive: boolean;
}

/** Returns undefined for a cancellation that has no time and names no known visit. */
function resolveRow(schedule: Schedule, { row, record }: AppointmentRow): ResolvedRow | undefined {
  const { sourceId, durationMinutes, status, visitType, reason } = record;
  const startsAt = record.startsAt ?? schedule.visits.findBySourceId(sourceId)?.imported?.startsAt;
  if (!startsAt) return undefined;
  const chart = schedule.charts.getChart(record.patient);
  const provider = schedule.providers.getProvider(record.provider);
  return {
    row,
    sourceId,
    chartId: chart.id,
    values: { providerId: provider.id, startsAt, durationMinutes, status, visitType, reason },
    isUpcoming: new Date(startsAt) > schedule.scope.now && !isCancellation(record),
    isPatientDeceased: chart.current.deceased,
    isProviderActive: provider.current.active,
  };
}

function assertProviderBookable({ isUpcoming, isProviderActive }: ResolvedRow): void {
  if (isUpcoming && !isProviderActive) throw new RowRejection('The provider is no longer active.');
}

/** Decides whether the id of a closed visit now stands for another visit. */
function isRebooked({ visits }: Schedule, visit: TrackedVisit, resolved: ResolvedRow): boolean {
  const { chartId, values, sourceId } = resolved;
  if (isScheduled(visit) || !resolved.isUpcoming || visit.claim) return false;
  const replacement = visits.findBySlot(chartId, values, sourceId);
  if (replacement && isScheduled(replacement)) return true;

  const { current, imported } = visit;
  const isCanceledOnlyHere =
    current.status === 'cancelled' &&
    current.cancelCause !== 'no_show' &&
    imported?.status !== 'cancelled';
  return !isCanceledOnlyHere && ![current.startsAt, imported?.startsAt].includes(values.startsAt);
}

function findVisit(schedule: Schedule, resolved: ResolvedRow): TrackedVisit | undefined {
  const { chartId, values, sourceId } = resolved;
  const linked = schedule.visits.findBySourceId(sourceId);
  if (linked) {
    if (linked.chartId !== chartId) {
      throw new RowRejection('The appointment ID belongs to a visit of a different patient.');
    }
    if (!isRebooked(schedule, linked, resolved)) return linked;
    schedule.visits.releaseSourceId(linked);
  }
  return schedule.visits.findBySlot(chartId, values, sourceId);
}

function updateVisit(schedule: Schedule, visit: TrackedVisit, resolved: ResolvedRow): Outcome {
  const incoming = claimValues(visit, resolved.row, resolved.values);
  const changes = pickSourceChanges(visit, incoming);
  if (changes.startsAt || changes.providerId) assertProviderBookable(resolved);
  const outcome = changeVisit(schedule, visit, changes);
  rememberValues(visit, incoming, resolved.sourceId);
  schedule.visits.addVisit(visit);
  return outcome;
}

function planMatchingRow(schedule: Schedule, resolved: ResolvedRow): Outcome | 'deferred' {
  const visit = findVisit(schedule, resolved);
  if (!visit) return 'deferred';
  // Without ids, a slot that was canceled and booked again has two rows.
  const isBookedInFile = visit.claim && !isCancellation(visit.claim.values);
  if (isBookedInFile && !resolved.sourceId && isCancellation(resolved.values)) return 'skipped';
  return updateVisit(schedule, visit, resolved);
}

function planRemainingRow(schedule: Schedule, resolved: ResolvedRow): Outcome {
  // An earlier row may have added the visit by now.
  const outcome = planMatchingRow(schedule, resolved);
  if (outcome !== 'deferred') return outcome;

  const { visits } = schedule;
  const { row, chartId, values, sourceId, isUpcoming } = resolved;
  const bookedHere = !isCancellation(values) && visits.findBookedHere(chartId, values);
  if (bookedHere) return updateVisit(schedule, bookedHere, resolved);
  if (isUpcoming && resolved.isPatientDeceased) return 'skipped';
  assertProviderBookable(resolved);

  const origin = isUpcoming && !sourceId && visits.takeMoveOrigin(chartId, values);
  if (origin) {
    schedule.likelyMoves.push({ origin, values });
    return 'likelyMove';
  }
  const visit = createVisit(schedule, chartId, values);
  rememberValues(visit, claimValues(visit, row, values), sourceId);
  visits.addVisit(visit);
  return 'created';
}

async function loadSchedule(context: ImportContext, rows: AppointmentRow[]): Promise<Schedule> {
  const patients = rows.map(({ record }) => record.patient);
  const sourceIds = rows.map(({ record }) => record.sourceId);
  const charts = await loadChartIndex(context, patients);
  const chartIds = [...charts.charts].map(({ id }) => id);
  const storedVisits = await loadVisits(context, await listVisitIds(context, chartIds, sourceIds));
  const visits = new VisitIndex(context.scope.now);
  await forEachInBatches(storedVisits, (visit) => visits.addVisit(visit));
  const providers = await loadProviderIndex(context);
  return { ...context, charts, providers, visits, likelyMoves: [] };
}

export const planAppointments: Planner = async (context, allRows, report) => {
  assertSubscribed(context.scope);
  const rows = filterRecordRows(allRows, 'appointment');
  const schedule = await loadSchedule(context, rows);
  const planPass = (passRows: AppointmentRow[], planRow: typeof planMatchingRow) =>
    report.planRows(passRows, (row) => {
      const resolved = resolveRow(schedule, row);
      return resolved ? planRow(schedule, resolved) : 'skipped';
    });

  // Of two rows for one slot, the one that still stands is linked to a visit booked here.
  const cancellationsLast = [
    ...rows.filter(({ record }) => !isCancellation(record)),
    ...rows.filter(({ record }) => isCancellation(record)),
  ];
  const remainingRows = await planPass(cancellationsLast, planMatchingRow);
  await planPass(remainingRows, planRemainingRow);
  return [
    ...buildVisitSteps(context, [...schedule.visits.visits]),
    ...buildLikelyMoveSteps(context, schedule.likelyMoves),
  ];
};
