import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { type DiscountCard, DiscountCardInputSchema } from '@portal/domain';
import { EditForm } from '../../forms/edit-form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { closeDialog } from '../../ui/dialogs';
import { DISCOUNT_CARD_QUERY_KEY } from './queries';

interface DiscountCardFormProps {
  patientId: string;
  card: DiscountCard | null;
}

export function DiscountCardForm({ patientId, card }: DiscountCardFormProps) {
  const { api } = useStaff();
  const form = useSchemaForm({
    schema: DiscountCardInputSchema,
    initialValues: card ?? { bin: '', pcn: '', group: '', memberId: '', helpText: '' },
    submit: (values) =>
      assertSuccess(
        api.PUT('/staff/patients/{id}/discount-card', {
          params: { path: { id: patientId } },
          body: { ...values, expectedIssuedAt: card?.issuedAt ?? null },
        }),
      ),
    invalidates: [DISCOUNT_CARD_QUERY_KEY],
    successMessage: 'Card saved',
    onSuccess: closeDialog,
  });
  return (
    <EditForm form={form} submitLabel="Save card">
      <SimpleGrid cols={2}>
        <TextInput data-autofocus inputMode="numeric" label="BIN" {...form.getInputProps('bin')} />
        <TextInput label="PCN (optional)" {...form.getInputProps('pcn')} />
        <TextInput label="Group (optional)" {...form.getInputProps('group')} />
        <TextInput label="Member ID" {...form.getInputProps('memberId')} />
      </SimpleGrid>
      <Textarea
        autosize
        minRows={3}
        label="How to use (optional)"
        description="Shown below the card in the app"
        {...form.getInputProps('helpText')}
      />
    </EditForm>
  );
}
