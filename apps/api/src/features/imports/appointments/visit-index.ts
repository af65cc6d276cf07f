import { SCHEDULED_STATUSES } from '@portal/domain';
import { MultiMap } from '../multi-map';
import { rememberValues } from '../source-values';
import type { TrackedVisit, VisitValues } from './load-visits';

export function isScheduled({ current }: TrackedVisit): boolean {
  return SCHEDULED_STATUSES.includes(current.status);
}

/** The stored visits that a file may refer to, and those that its rows add. */
export class VisitIndex {
  readonly visits = new Set<TrackedVisit>();
  private readonly bySourceId = new MultiMap<TrackedVisit>();
  private readonly byChartAndStart = new MultiMap<TrackedVisit>();
  private readonly upcomingByChart = new MultiMap<TrackedVisit>();
  private readonly slotsByMoveOrigin = new Map<TrackedVisit, string>();

  constructor(private readonly now: Date) {}

  /** Call it again after a change to the visit's source id or time. */
  addVisit(visit: TrackedVisit): void {
    const { chartId, current, imported } = visit;
    this.visits.add(visit);
    this.bySourceId.add(visit.sourceId, visit);
    this.byChartAndStart.add(`${chartId} ${current.startsAt}`, visit);
    // After a move by staff, the source still has the earlier time.
    if (imported?.startsAt) this.byChartAndStart.add(`${chartId} ${imported.startsAt}`, visit);
    if (!visit.isNew && new Date(current.startsAt) > this.now) {
      this.upcomingByChart.add(chartId, visit);
    }
  }

  findBySourceId(sourceId: string | undefined): TrackedVisit | undefined {
    return this.bySourceId.get(sourceId).find((visit) => visit.sourceId === sourceId);
  }

  releaseSourceId(visit: TrackedVisit): void {
    rememberValues(visit, {}, null);
  }

  /** Finds the visit with this time and provider, unless it has another id than `sourceId`. */
  findBySlot(chartId: string, { startsAt, providerId }: VisitValues, sourceId: string | undefined) {
    const matches = this.byChartAndStart
      .get(`${chartId} ${startsAt}`)
      .filter((visit) => sourceId === undefined || visit.sourceId === null)
      .filter(({ current, imported }) =>
        [current.providerId, imported?.providerId].includes(providerId),
      );
    const sameStart = matches.filter(({ current }) => current.startsAt === startsAt);
    return sameStart.find(isScheduled) ?? sameStart[0] ?? matches[0];
  }

  /** Finds a visit with any provider that was booked here for this time, and never imported. */
  findBookedHere(chartId: string, { startsAt }: VisitValues): TrackedVisit | undefined {
    return this.byChartAndStart
      .get(`${chartId} ${startsAt}`)
      .find((visit) => visit.imported === null && isScheduled(visit));
  }

  /**
   * Returns the nearest coming visit that the file omits and that has the same provider or time.
   * A visit is returned for one slot only. Call it after every row has had the chance to match.
   */
  takeMoveOrigin(chartId: string, { startsAt, providerId }: VisitValues) {
    const slot = `${providerId} ${startsAt}`;
    const getDistance = ({ current }: TrackedVisit) =>
      Math.abs(Date.parse(current.startsAt) - Date.parse(startsAt));
    const [nearest] = this.upcomingByChart
      .get(chartId)
      .filter((visit) => !visit.claim && (this.slotsByMoveOrigin.get(visit) ?? slot) === slot)
      .filter((visit) => isScheduled(visit) && visit.current.status !== 'checked_in')
      .filter(({ current }) => current.providerId === providerId || current.startsAt === startsAt)
      .sort((first, second) => getDistance(first) - getDistance(second));
    if (nearest) this.slotsByMoveOrigin.set(nearest, slot);
    return nearest;
  }
}
