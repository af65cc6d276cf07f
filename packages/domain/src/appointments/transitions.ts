import type { AppointmentStatus } from './schemas';

export type PatientAction =
  'reschedule' | 'cancel' | 'withdraw' | 'preregister' | 'checkIn' | 'acceptOffer';
export type StaffAction =
  | 'confirm'
  | 'decline'
  | 'move'
  | 'cancelByStaff'
  | 'checkInByStaff'
  | 'undoCheckIn'
  | 'callIn'
  | 'complete'
  | 'undoComplete'
  | 'markNoShow'
  | 'undoNoShow';
export type AppointmentAction = PatientAction | StaffAction;

type StatusMap = Partial<Record<AppointmentStatus, AppointmentStatus>>;

/** For each action: the statuses that it applies to, and the status that it leads to. */
const TRANSITIONS: Record<AppointmentAction, StatusMap> = {
  reschedule: { confirmed: 'reschedule_requested' },
  cancel: {
    requested: 'cancelled',
    confirmed: 'cancel_requested',
    reschedule_requested: 'cancel_requested',
  },
  withdraw: { reschedule_requested: 'confirmed', cancel_requested: 'confirmed' },
  preregister: { confirmed: 'confirmed' },
  checkIn: { confirmed: 'checked_in' },
  acceptOffer: { confirmed: 'confirmed' },

  confirm: {
    requested: 'confirmed',
    reschedule_requested: 'confirmed',
    cancel_requested: 'confirmed',
  },
  decline: {
    requested: 'declined',
    reschedule_requested: 'confirmed',
    cancel_requested: 'confirmed',
  },
  move: { confirmed: 'confirmed' },
  cancelByStaff: {
    requested: 'cancelled',
    confirmed: 'cancelled',
    reschedule_requested: 'cancelled',
    cancel_requested: 'cancelled',
    checked_in: 'cancelled',
  },
  checkInByStaff: {
    confirmed: 'checked_in',
    reschedule_requested: 'checked_in',
    cancel_requested: 'checked_in',
  },
  undoCheckIn: { checked_in: 'confirmed' },
  callIn: { checked_in: 'checked_in' },
  complete: { confirmed: 'completed', checked_in: 'completed' },
  // `evaluateAction` restores `checked_in` instead when the visit has `checkedInAt`.
  undoComplete: { completed: 'confirmed' },
  markNoShow: { confirmed: 'cancelled', reschedule_requested: 'cancelled' },
  undoNoShow: { cancelled: 'confirmed' },
};

export function findNextStatus(
  action: AppointmentAction,
  status: AppointmentStatus,
): AppointmentStatus | undefined {
  return TRANSITIONS[action][status];
}

/** The original time stands in these statuses until staff answer. */
export const PENDING_CHANGE_STATUSES: readonly AppointmentStatus[] = [
  'reschedule_requested',
  'cancel_requested',
];

/** Staff have yet to answer the patient in these statuses. */
export const OPEN_REQUEST_STATUSES: readonly AppointmentStatus[] = [
  'requested',
  ...PENDING_CHANGE_STATUSES,
];

/** The appointment occupies its provider's time in these statuses. */
export const SCHEDULED_STATUSES: readonly AppointmentStatus[] = [
  'confirmed',
  ...PENDING_CHANGE_STATUSES,
  'checked_in',
];
