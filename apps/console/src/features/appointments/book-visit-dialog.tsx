import { Modal, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { BookingSchema, type Chart, DEFAULT_VISIT_MINUTES, VISIT_TYPES } from '@portal/domain';
import { nanoid } from 'nanoid';
import { useState } from 'react';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { PatientSelect } from '../patients/patient-select';
import { APPOINTMENT_QUERY_KEY } from './queries';
import { renderOverlapQuestion } from './scheduling/overlap-question';
import { SLOT_DIALOG_WIDTH, SlotFields } from './scheduling/slot-fields';
import { VISIT_TYPE_LABELS } from './wording';

const VISIT_TYPE_OPTIONS = VISIT_TYPES.map((value) => ({ value, label: VISIT_TYPE_LABELS[value] }));

interface BookVisitDialogProps {
  patient?: Chart;
  providerId?: string;
  date?: string;
  onClose: () => void;
}

export function BookVisitDialog({ patient, providerId = '', date, onClose }: BookVisitDialogProps) {
  const { api } = useStaff();
  const [selectedPatient, setSelectedPatient] = useState(patient ?? null);
  const [idempotencyKey] = useState(() => nanoid());
  const form = useSchemaForm({
    schema: BookingSchema,
    initialValues: {
      patientId: patient?.id ?? '',
      providerId,
      visitType: 'in_person',
      reason: '',
      startsAt: '',
      durationMinutes: DEFAULT_VISIT_MINUTES,
      allowOverlap: false,
    },
    submit: (body) =>
      assertSuccess(
        api.POST('/staff/appointments', {
          params: { header: { 'idempotency-key': idempotencyKey } },
          body,
        }),
      ),
    invalidates: [APPOINTMENT_QUERY_KEY],
    successMessage: 'Visit booked',
    onSuccess: onClose,
  });

  function selectPatient(chart: Chart | null): void {
    setSelectedPatient(chart);
    form.setFieldValue('patientId', chart?.id ?? '');
  }

  return (
    <Modal opened title="Book a visit" size={SLOT_DIALOG_WIDTH} onClose={onClose}>
      <Form
        form={form}
        submitLabel="Book visit"
        onCancel={onClose}
        refusal={renderOverlapQuestion(form)}
      >
        <SimpleGrid cols={3}>
          <PatientSelect
            label="Patient"
            value={selectedPatient}
            error={form.errors.patientId}
            onChange={selectPatient}
          />
          <TextInput label="Reason (optional)" {...form.getInputProps('reason')} />
          <NativeSelect
            label="Visit type"
            data={VISIT_TYPE_OPTIONS}
            {...form.getInputProps('visitType')}
          />
        </SimpleGrid>
        <SlotFields form={form} initialDate={date} />
      </Form>
    </Modal>
  );
}
