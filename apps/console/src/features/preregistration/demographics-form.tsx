import { SimpleGrid, TextInput, Title } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { createPartialDemographicsSchema, type Demographics } from '@portal/domain';
import { EditForm } from '../../forms/edit-form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { closeDialog } from '../../ui/dialogs';
import { PATIENT_QUERY_KEY } from '../patients/queries';
import { DEMOGRAPHICS_LABELS as LABELS } from './demographics-labels';

export function DemographicsForm({ demographics }: { demographics: Demographics }) {
  const { api, profile } = useStaff();
  const form = useSchemaForm({
    schema: createPartialDemographicsSchema(profile.practice.country),
    initialValues: demographics,
    submit: (values) =>
      assertSuccess(
        api.PUT('/staff/patients/{id}/demographics', {
          params: { path: { id: demographics.patientId } },
          body: { ...values, expectedVersion: demographics.version },
        }),
      ),
    invalidates: [PATIENT_QUERY_KEY],
    successMessage: 'Details saved',
    onSuccess: closeDialog,
  });
  return (
    <EditForm form={form} submitLabel="Save">
      <SimpleGrid cols={2}>
        <TextInput
          data-autofocus
          type="tel"
          label={LABELS.phone}
          {...form.getInputProps('phone')}
        />
        <TextInput type="email" label={LABELS.email} {...form.getInputProps('email')} />
        <TextInput label={LABELS.line1} {...form.getInputProps('address.line1')} />
        <TextInput label={LABELS.line2} {...form.getInputProps('address.line2')} />
      </SimpleGrid>
      <SimpleGrid cols={3}>
        <TextInput label={LABELS.city} {...form.getInputProps('address.city')} />
        <TextInput label={LABELS.region} {...form.getInputProps('address.region')} />
        <TextInput label={LABELS.postalCode} {...form.getInputProps('address.postalCode')} />
      </SimpleGrid>
      <Title order={3} mt="xs">
        Insurance
      </Title>
      <SimpleGrid cols={3}>
        <TextInput label={LABELS.insurer} {...form.getInputProps('insurer')} />
        <TextInput label={LABELS.memberId} {...form.getInputProps('memberId')} />
        <TextInput label={LABELS.groupNumber} {...form.getInputProps('groupNumber')} />
      </SimpleGrid>
      <SimpleGrid cols={2}>
        <TextInput label={LABELS.policyHolder} {...form.getInputProps('policyHolder')} />
        <TextInput
          label={LABELS.holderRelationship}
          {...form.getInputProps('holderRelationship')}
        />
      </SimpleGrid>
    </EditForm>
  );
}
