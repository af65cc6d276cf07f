import {
  addMilliseconds,
  type Appointment,
  DEFAULT_VISIT_MINUTES,
  evaluateAction,
  HOUR_MS,
  LATE_ARRIVAL_LIMIT_MS,
  MINUTE_MS,
  toWallTime,
} from '@portal/domain';
import { ensureChart } from './charts';
import { type DemoContext, getRelativeDate, getRelativeInstant } from './context';
import type { DemoVisit } from './data/family';
import { RIVERSIDE } from './data/practices';
import {
  CHECK_IN_VISIT,
  DESK_VISITS,
  type DeskVisit,
  PREREGISTRATION_VISIT,
} from './data/schedule';
import { applyStaffAction, bookVisit, listOccurrences, moveVisit } from './visits';

const SLOT_MS = DEFAULT_VISIT_MINUTES * MINUTE_MS;
/** Inside the default check-in window of 30 minutes. */
const CHECK_IN_LEAD_MS = 25 * MINUTE_MS;
const PREREGISTRATION_DAYS_AHEAD = 5;
const TIME_ZONE = RIVERSIDE.timeZone;

function roundInstantDown(epochMs: number, intervalMs: number): string {
  return new Date(epochMs - (epochMs % intervalMs)).toISOString();
}

function isConfirmed({ status }: Appointment): boolean {
  return status === 'confirmed';
}

function isAwaitingPreregistration(appointment: Appointment): boolean {
  return isConfirmed(appointment) && appointment.preregStatus === 'not_started';
}

function isStale(appointment: Appointment, now: Date): boolean {
  const { startsAt } = appointment;
  const hasElapsed =
    startsAt !== null && Date.parse(startsAt) + LATE_ARRIVAL_LIMIT_MS < now.getTime();
  return hasElapsed && evaluateAction('complete', appointment, now).allowed;
}

/**
 * Moves a reusable occurrence of `visit` to `startsAt`, or books one if there is none.
 * Completes the other occurrences that are still open after their time.
 */
async function scheduleVisit(
  context: DemoContext,
  visit: DemoVisit,
  startsAt: string,
  isReusable: (occurrence: Appointment) => boolean,
): Promise<Appointment> {
  const handle = await ensureChart(context, visit.chart);
  const occurrences = await listOccurrences(handle, visit);
  const reusable = occurrences.find(isReusable);
  const stale = occurrences.filter((item) => item !== reusable && isStale(item, context.now));
  for (const { id } of stale) await applyStaffAction(handle, id, 'complete');

  if (!reusable) return bookVisit(handle, visit, startsAt);
  return reusable.startsAt === startsAt ? reusable : moveVisit(handle, reusable.id, startsAt);
}

async function scheduleCheckInVisit(context: DemoContext): Promise<void> {
  const startsAt = roundInstantDown(context.now.getTime() + CHECK_IN_LEAD_MS, 5 * MINUTE_MS);
  await scheduleVisit(context, CHECK_IN_VISIT, startsAt, isConfirmed);
}

/** Takes the first slot of its day that no already preregistered occurrence holds. */
async function schedulePreregistrationVisit(context: DemoContext): Promise<void> {
  const handle = await ensureChart(context, PREREGISTRATION_VISIT.chart);
  const occurrences = await listOccurrences(handle, PREREGISTRATION_VISIT);
  const occupiedSlots = occurrences
    .filter((item) => !isAwaitingPreregistration(item))
    .map((item) => item.startsAt);

  let startsAt = getRelativeInstant(context, PREREGISTRATION_DAYS_AHEAD, '10:20', TIME_ZONE);
  while (occupiedSlots.includes(startsAt)) startsAt = addMilliseconds(startsAt, SLOT_MS);
  await scheduleVisit(context, PREREGISTRATION_VISIT, startsAt, isAwaitingPreregistration);
}

/** The desk's visits start an hour ago, shifted as needed to fit in the practice's current date. */
function getFirstDeskSlot(context: DemoContext): string {
  const getMidnightMs = (dayOffset: number) =>
    Date.parse(getRelativeInstant(context, dayOffset, '00:00', TIME_ZONE));
  const earliestMs = getMidnightMs(0);
  const latestMs = getMidnightMs(1) - DESK_VISITS.length * SLOT_MS;
  const preferredMs = context.now.getTime() - HOUR_MS;
  return roundInstantDown(Math.min(Math.max(preferredMs, earliestMs), latestMs), SLOT_MS);
}

/** Skips a patient who has a visit today, so that a restart keeps what the desk has done. */
async function scheduleDeskVisit(
  context: DemoContext,
  visit: DeskVisit,
  startsAt: string,
): Promise<void> {
  const handle = await ensureChart(context, visit.chart);
  const today = getRelativeDate(context, 0, TIME_ZONE);
  const isToday = (item: Appointment) =>
    item.startsAt !== null && toWallTime(item.startsAt, TIME_ZONE).date === today;
  if ((await listOccurrences(handle, visit)).some(isToday)) return;

  const { id } = await scheduleVisit(context, visit, startsAt, isConfirmed);
  if (visit.staffAction && new Date(startsAt) <= context.now) {
    await applyStaffAction(handle, id, visit.staffAction);
  }
}

export async function refreshSchedule(context: DemoContext): Promise<void> {
  await scheduleCheckInVisit(context);
  await schedulePreregistrationVisit(context);
  const firstSlot = getFirstDeskSlot(context);
  for (const [index, visit] of DESK_VISITS.entries()) {
    await scheduleDeskVisit(context, visit, addMilliseconds(firstSlot, index * SLOT_MS));
  }
}
