import { List, Textarea } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import {
  DayCancellationSchema,
  getFullName,
  IdSchema,
  isCanceledWithDay,
  type StaffAppointment,
} from '@portal/domain';
import { useState } from 'react';
import * as v from 'valibot';
import { ConflictAlert } from '../../../forms/conflict-alert';
import { Form } from '../../../forms/form';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { useStaff } from '../../../session/staff-context';
import { closeDialog } from '../../../ui/dialogs';
import { formatCount } from '../../../wording/format-count';
import { useDateFormatter } from '../../../wording/use-date-formatter';
import { ProviderSelect } from '../../providers/provider-select';
import { APPOINTMENT_QUERY_KEY, useDayVisits } from '../queries';

const CancelDayFormSchema = v.object({
  providerId: IdSchema,
  note: DayCancellationSchema.entries.note,
});

interface CancelDayFormProps {
  date: string;
  initialProviderId: string;
  /** The visits of all providers. The preview changes only when the user asks for it. */
  initialVisits: StaffAppointment[];
}

function listVisitsToCancel(visits: StaffAppointment[], providerId: string) {
  return visits.filter((visit) => visit.providerId === providerId && isCanceledWithDay(visit));
}

function serializeVersions(visits: StaffAppointment[]): string {
  return visits.map(({ id, version }) => `${id}:${version}`).join();
}

export function CancelDayForm({ date, initialProviderId, initialVisits }: CancelDayFormProps) {
  const { api } = useStaff();
  const { formatTime, formatPlainDay } = useDateFormatter();
  const [snapshot, setSnapshot] = useState(initialVisits);
  const { data: latest = snapshot } = useDayVisits(date);
  const form = useSchemaForm({
    schema: CancelDayFormSchema,
    initialValues: { providerId: initialProviderId, note: '' },
    submit({ providerId, note }) {
      const visits = listVisitsToCancel(snapshot, providerId).map(({ id, version }) => ({
        id,
        expectedVersion: version,
      }));
      const params = { path: { id: providerId } };
      return assertSuccess(
        api.POST('/staff/providers/{id}/cancel-day', { params, body: { date, note, visits } }),
      );
    },
    invalidates: [APPOINTMENT_QUERY_KEY],
    successMessage: 'The day is canceled',
    onSuccess: closeDialog,
  });

  const { providerId } = form.values;
  const preview = listVisitsToCancel(snapshot, providerId);
  const isOutdated =
    serializeVersions(preview) !== serializeVersions(listVisitsToCancel(latest, providerId));
  const conflictAlert = isOutdated ? (
    <ConflictAlert
      message="A visit was booked or changed since you opened this list."
      onRefresh={() => setSnapshot(latest)}
    />
  ) : undefined;

  return (
    <Form
      form={form}
      submitLabel={`Cancel ${formatCount(preview.length, 'visit')}`}
      isDestructive
      cancelLabel="Go back"
      onCancel={closeDialog}
      refusal={conflictAlert}
    >
      <ProviderSelect
        label="Provider"
        description={formatPlainDay(date)}
        data-autofocus
        data-path="providerId"
        value={providerId}
        error={form.errors.providerId}
        onChange={(id) => form.setFieldValue('providerId', id)}
      />
      {providerId !== '' && (
        <List
          aria-label="Visits to cancel"
          listStyleType="none"
          size="sm"
          p="sm"
          spacing={4}
          bg="var(--console-page)"
          bdrs="md"
        >
          {preview.map(({ id, startsAt, patient, status }) => (
            <List.Item key={id}>
              <b>{startsAt && formatTime(startsAt)}</b> {getFullName(patient)}
              {status === 'checked_in' && ' (waiting now)'}
            </List.Item>
          ))}
          {preview.length === 0 && (
            <List.Item>This provider has no visits left to cancel.</List.Item>
          )}
        </List>
      )}
      <Textarea
        label="Note to every patient (optional)"
        description="Patients who use the app are told. Call the others."
        rows={3}
        {...form.getInputProps('note')}
      />
    </Form>
  );
}
