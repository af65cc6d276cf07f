import { Text, Textarea } from '@mantine/core';
import { StaffActionSchema, type StaffAppointment } from '@portal/domain';
import { ConflictAlert } from '../../../forms/conflict-alert';
import { Form } from '../../../forms/form';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { useStaff } from '../../../session/staff-context';
import { closeDialog } from '../../../ui/dialogs';
import { AppointmentSummary } from '../appointment-summary';
import { APPOINTMENT_QUERY_KEY } from '../queries';
import { useAppointmentSnapshot } from '../use-appointment-snapshot';
import { sendStatusAction } from './status-actions';

interface NoteFormProps {
  appointment: StaffAppointment;
  action: 'decline' | 'cancelByStaff';
  /** Says what the action leads to. */
  consequence: string;
  submitLabel: string;
  successMessage: string;
}

export function NoteForm({
  appointment,
  action,
  consequence,
  submitLabel,
  successMessage,
}: NoteFormProps) {
  const { api } = useStaff();
  const { snapshot, conflict } = useAppointmentSnapshot(appointment);
  const form = useSchemaForm({
    schema: StaffActionSchema,
    initialValues: { note: '' },
    submit: ({ note }) => sendStatusAction(api, action, snapshot, { note }),
    invalidates: [APPOINTMENT_QUERY_KEY],
    successMessage,
    onSuccess: closeDialog,
  });
  return (
    <Form
      form={form}
      submitLabel={submitLabel}
      isDestructive
      cancelLabel="Go back"
      onCancel={closeDialog}
      refusal={conflict && <ConflictAlert {...conflict} />}
    >
      <AppointmentSummary appointment={snapshot} />
      {!conflict && <Text size="sm">{consequence}</Text>}
      <Textarea
        label="Note to the patient (optional)"
        rows={3}
        data-autofocus
        {...form.getInputProps('note')}
      />
    </Form>
  );
}
