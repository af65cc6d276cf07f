import type { StaffAppointment } from '@portal/domain';
import { openDialog } from '../../../ui/dialogs';
import { ScheduleForm } from '../scheduling/schedule-form';
import { SLOT_DIALOG_WIDTH } from '../scheduling/slot-fields';
import { NoteForm } from './note-form';

export function openConfirmRequestDialog(request: StaffAppointment): void {
  openDialog(
    'Choose a time',
    <ScheduleForm appointment={request} action="confirm" />,
    SLOT_DIALOG_WIDTH,
  );
}

export function openMoveVisitDialog(visit: StaffAppointment): void {
  openDialog(
    'Move this visit',
    <ScheduleForm appointment={visit} action="move" />,
    SLOT_DIALOG_WIDTH,
  );
}

export function openDeclineRequestDialog(request: StaffAppointment): void {
  openDialog(
    'Decline this request?',
    <NoteForm
      appointment={request}
      action="decline"
      consequence={
        request.startsAt
          ? 'The visit keeps its time, and the patient is told.'
          : 'No visit is booked, and the patient is told.'
      }
      submitLabel="Decline request"
      successMessage="Request declined"
    />,
  );
}

export function openCancelVisitDialog(visit: StaffAppointment): void {
  openDialog(
    visit.status === 'cancel_requested' ? 'Accept this cancellation?' : 'Cancel this visit?',
    <NoteForm
      appointment={visit}
      action="cancelByStaff"
      consequence="The time becomes free, and the patient is told."
      submitLabel="Cancel visit"
      successMessage="Visit canceled"
    />,
  );
}
