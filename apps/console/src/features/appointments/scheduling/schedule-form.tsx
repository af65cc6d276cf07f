import { TextInput } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { SchedulingSchema, type StaffAppointment, toWallTime } from '@portal/domain';
import { ConflictAlert } from '../../../forms/conflict-alert';
import { Form } from '../../../forms/form';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { useStaff } from '../../../session/staff-context';
import { closeDialog } from '../../../ui/dialogs';
import { useDateFormatter } from '../../../wording/use-date-formatter';
import { AppointmentSummary } from '../appointment-summary';
import { APPOINTMENT_QUERY_KEY } from '../queries';
import { useAppointmentSnapshot } from '../use-appointment-snapshot';
import { renderOverlapQuestion } from './overlap-question';
import { SlotFields } from './slot-fields';

const WORDING = {
  confirm: { submitLabel: 'Confirm visit', successMessage: 'Visit confirmed' },
  move: { submitLabel: 'Move visit', successMessage: 'Visit moved' },
};

interface ScheduleFormProps {
  appointment: StaffAppointment;
  action: 'confirm' | 'move';
}

export function ScheduleForm({ appointment, action }: ScheduleFormProps) {
  const { api } = useStaff();
  const { timeZone } = useDateFormatter();
  const { snapshot, conflict } = useAppointmentSnapshot(appointment);
  const { id, version, startsAt, durationMinutes } = snapshot;
  const form = useSchemaForm({
    schema: SchedulingSchema,
    initialValues: {
      providerId: snapshot.requestedChange?.providerId ?? snapshot.providerId,
      startsAt: '',
      durationMinutes,
      allowOverlap: false,
      note: '',
    },
    submit: (scheduling) =>
      assertSuccess(
        api.POST(`/staff/appointments/{id}/${action}`, {
          params: { path: { id } },
          body: { ...scheduling, expectedVersion: version },
        }),
      ),
    invalidates: [APPOINTMENT_QUERY_KEY],
    successMessage: WORDING[action].successMessage,
    onSuccess: closeDialog,
  });

  return (
    <Form
      form={form}
      submitLabel={WORDING[action].submitLabel}
      cancelLabel="Go back"
      onCancel={closeDialog}
      refusal={conflict ? <ConflictAlert {...conflict} /> : renderOverlapQuestion(form)}
    >
      <AppointmentSummary appointment={snapshot} />
      <SlotFields
        form={form}
        appointmentId={id}
        preferredWindows={action === 'confirm' ? snapshot.preferredWindows : []}
        initialDate={startsAt ? toWallTime(startsAt, timeZone).date : undefined}
      />
      <TextInput label="Note to the patient (optional)" {...form.getInputProps('note')} />
    </Form>
  );
}
