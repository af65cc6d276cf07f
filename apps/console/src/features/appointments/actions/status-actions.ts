import { type ApiClient, assertSuccess } from '@portal/api-client';
import type { StaffAction, StaffAppointment } from '@portal/domain';

const ACTION_PATHS = {
  decline: '/staff/appointments/{id}/decline',
  cancelByStaff: '/staff/appointments/{id}/cancel',
  checkInByStaff: '/staff/appointments/{id}/checkin',
  undoCheckIn: '/staff/appointments/{id}/undo-checkin',
  callIn: '/staff/appointments/{id}/call',
  complete: '/staff/appointments/{id}/complete',
  undoComplete: '/staff/appointments/{id}/undo-complete',
  markNoShow: '/staff/appointments/{id}/no-show',
  undoNoShow: '/staff/appointments/{id}/undo-no-show',
} as const satisfies Partial<Record<StaffAction, string>>;

export type StatusAction = keyof typeof ACTION_PATHS;

/** The API refuses the action unless `version` is still current. */
export function sendStatusAction(
  api: ApiClient,
  action: StatusAction,
  { id, version }: StaffAppointment,
  fields?: { note?: string; allowOverlap?: boolean },
) {
  const body = { ...fields, expectedVersion: version };
  return assertSuccess(api.POST(ACTION_PATHS[action], { params: { path: { id } }, body }));
}
