import { evaluateAction, type StaffAction, type StaffAppointment } from '@portal/domain';
import {
  openCancelVisitDialog,
  openConfirmRequestDialog,
  openDeclineRequestDialog,
  openMoveVisitDialog,
} from './dialogs';
import type { StatusAction } from './status-actions';

/** A command opens a dialog, or else performs its action with one click. */
export type VisitCommand =
  | { label: string; action: StaffAction; openDialog: (visit: StaffAppointment) => void }
  | { label: string; action: StatusAction };

const CHECK_IN: VisitCommand = { label: 'Check in', action: 'checkInByStaff' };
const UNDO_CHECK_IN: VisitCommand = { label: 'Undo', action: 'undoCheckIn' };
const UNDO_COMPLETE: VisitCommand = { label: 'Undo', action: 'undoComplete' };
const UNDO_NO_SHOW: VisitCommand = { label: 'Undo', action: 'undoNoShow' };
const CALL_IN: VisitCommand = { label: 'Call in', action: 'callIn' };
const COMPLETE: VisitCommand = { label: 'Complete', action: 'complete' };
const NO_SHOW: VisitCommand = { label: 'No-show', action: 'markNoShow' };
const MOVE: VisitCommand = { label: 'Move…', action: 'move', openDialog: openMoveVisitDialog };
const CANCEL: VisitCommand = {
  label: 'Cancel visit…',
  action: 'cancelByStaff',
  openDialog: openCancelVisitDialog,
};
const DECLINE: VisitCommand = {
  label: 'Decline request…',
  action: 'decline',
  openDialog: openDeclineRequestDialog,
};
const ANSWER_WITH_TIME: VisitCommand = {
  label: 'Answer',
  action: 'confirm',
  openDialog: openConfirmRequestDialog,
};
const ANSWER_CANCEL: VisitCommand = { ...CANCEL, label: 'Answer' };

interface CommandLayout {
  primary?: VisitCommand;
  secondary?: VisitCommand;
  menu: VisitCommand[];
}

function getLayout({ status, visitType, calledAt }: StaffAppointment): CommandLayout {
  const checkIn = visitType === 'in_person' ? CHECK_IN : undefined;
  switch (status) {
    case 'requested':
      return { primary: ANSWER_WITH_TIME, menu: [DECLINE] };
    case 'confirmed':
      return { primary: checkIn ?? COMPLETE, secondary: NO_SHOW, menu: [COMPLETE, MOVE, CANCEL] };
    case 'checked_in':
      return {
        primary: calledAt ? COMPLETE : CALL_IN,
        secondary: UNDO_CHECK_IN,
        menu: [COMPLETE, CANCEL],
      };
    case 'reschedule_requested':
      return { primary: ANSWER_WITH_TIME, secondary: checkIn, menu: [DECLINE, NO_SHOW, CANCEL] };
    case 'cancel_requested':
      return { primary: ANSWER_CANCEL, secondary: checkIn, menu: [DECLINE] };
    case 'completed':
      return { secondary: UNDO_COMPLETE, menu: [] };
    case 'cancelled':
      return { secondary: UNDO_NO_SHOW, menu: [] };
    case 'declined':
      return { menu: [] };
  }
}

/** Returns the commands of a row that the domain allows at `now`. */
export function getVisitCommands(visit: StaffAppointment, now: Date): CommandLayout {
  const { primary, secondary, menu } = getLayout(visit);
  const isAllowed = ({ action }: VisitCommand) => evaluateAction(action, visit, now).allowed;
  return {
    primary: primary && isAllowed(primary) ? primary : undefined,
    secondary: secondary && isAllowed(secondary) ? secondary : undefined,
    menu: menu.filter((command) => command !== primary && isAllowed(command)),
  };
}
