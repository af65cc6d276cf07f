import { SCHEDULED_STATUSES } from '@portal/domain';
import { MultiMap } from '../multi-map';
import { rememberValues } from '../source-values';
import type { AppointmentValues, TrackedAppointment } from './load-appointments';

export function isScheduled({ current }: TrackedAppointment): boolean {
  return SCHEDULED_STATUSES.includes(current.status);
}

/** The stored appointments that a file may refer to, and those that its rows add. */
export class AppointmentIndex {
  readonly appointments = new Set<TrackedAppointment>();
  private readonly bySourceId = new MultiMap<TrackedAppointment>();
  private readonly byChartAndStart = new MultiMap<TrackedAppointment>();
  private readonly upcomingByChart = new MultiMap<TrackedAppointment>();
  private readonly slotsByMoveOrigin = new Map<TrackedAppointment, string>();

  constructor(private readonly now: Date) {}

  /** Call it again after a change to the appointment's source id or time. */
  addAppointment(appointment: TrackedAppointment): void {
    const { chartId, current, imported } = appointment;
    this.appointments.add(appointment);
    this.bySourceId.add(appointment.sourceId, appointment);
    this.byChartAndStart.add(`${chartId} ${current.startsAt}`, appointment);
    // After a move by staff, the source still has the earlier time.
    if (imported?.startsAt)
      this.byChartAndStart.add(`${chartId} ${imported.startsAt}`, appointment);
    if (!appointment.isNew && new Date(current.startsAt) > this.now) {
      this.upcomingByChart.add(chartId, appointment);
    }
  }

  findBySourceId(sourceId: string | undefined): TrackedAppointment | undefined {
    return this.bySourceId.get(sourceId).find((appointment) => appointment.sourceId === sourceId);
  }

  releaseSourceId(appointment: TrackedAppointment): void {
    rememberValues(appointment, {}, { sourceId: null });
  }

  /** Finds the visit with this time and provider, unless it has another id than `sourceId`. */
  findBySlot(
    chartId: string,
    { startsAt, providerId }: AppointmentValues,
    sourceId: string | undefined,
  ) {
    const matches = this.byChartAndStart
      .get(`${chartId} ${startsAt}`)
      .filter((appointment) => sourceId === undefined || appointment.sourceId === null)
      .filter(({ current, imported }) =>
        [current.providerId, imported?.providerId].includes(providerId),
      );
    const sameStart = matches.filter(({ current }) => current.startsAt === startsAt);
    return sameStart.find(isScheduled) ?? sameStart[0] ?? matches[0];
  }

  /** Finds a visit with any provider that was booked here for this time, and never imported. */
  findBookedHere(chartId: string, { startsAt }: AppointmentValues): TrackedAppointment | undefined {
    return this.byChartAndStart
      .get(`${chartId} ${startsAt}`)
      .find((appointment) => appointment.imported === null && isScheduled(appointment));
  }

  /**
   * Returns the nearest coming visit that the file omits and that has the same provider or time.
   * A visit is returned for one slot only. Call it after every row has had the chance to match.
   */
  takeMoveOrigin(chartId: string, { startsAt, providerId }: AppointmentValues) {
    const slot = `${providerId} ${startsAt}`;
    const getDistance = ({ current }: TrackedAppointment) =>
      Math.abs(Date.parse(current.startsAt) - Date.parse(startsAt));
    const [nearest] = this.upcomingByChart
      .get(chartId)
      .filter(
        (appointment) =>
          !appointment.claim && (this.slotsByMoveOrigin.get(appointment) ?? slot) === slot,
      )
      .filter(
        (appointment) => isScheduled(appointment) && appointment.current.status !== 'checked_in',
      )
      .filter(({ current }) => current.providerId === providerId || current.startsAt === startsAt)
      .sort((first, second) => getDistance(first) - getDistance(second));
    if (nearest) this.slotsByMoveOrigin.set(nearest, slot);
    return nearest;
  }
}
