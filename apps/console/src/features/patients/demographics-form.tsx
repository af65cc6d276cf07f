import { SimpleGrid, TextInput, Title } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { createPartialDemographicsSchema, type Demographics } from '@portal/domain';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { closeDialog } from '../../ui/dialogs';
import { EditForm } from './edit-form';
import { PATIENT_QUERY_KEY } from './queries';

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
        <TextInput data-autofocus type="tel" label="Phone" {...form.getInputProps('phone')} />
        <TextInput type="email" label="E-mail" {...form.getInputProps('email')} />
        <TextInput label="Street address" {...form.getInputProps('address.line1')} />
        <TextInput label="Apartment or unit" {...form.getInputProps('address.line2')} />
      </SimpleGrid>
      <SimpleGrid cols={3}>
        <TextInput label="City" {...form.getInputProps('address.city')} />
        <TextInput label="State or region" {...form.getInputProps('address.region')} />
        <TextInput label="Postal code" {...form.getInputProps('address.postalCode')} />
      </SimpleGrid>
      <Title order={3} mt="xs">
        Insurance
      </Title>
      <SimpleGrid cols={3}>
        <TextInput label="Insurer" {...form.getInputProps('insurer')} />
        <TextInput label="Member ID" {...form.getInputProps('memberId')} />
        <TextInput label="Group number" {...form.getInputProps('groupNumber')} />
      </SimpleGrid>
      <SimpleGrid cols={2}>
        <TextInput label="Policy holder" {...form.getInputProps('policyHolder')} />
        <TextInput label="Holder’s relationship" {...form.getInputProps('holderRelationship')} />
      </SimpleGrid>
    </EditForm>
  );
}
