import { Alert, Checkbox } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { hasProblemCode } from '@portal/api-client';
import type { Slot } from './slot';

interface SlotForm extends Pick<UseFormReturnType<Slot>, 'getInputProps'> {
  mutation: { error: Error | null };
}

/** Returns undefined unless the API refused the slot because of an overlap. */
export function renderOverlapQuestion(form: SlotForm) {
  if (!hasProblemCode(form.mutation.error, 'provider_overlap')) return undefined;
  return (
    <Alert color="yellow" title="This overlaps another of the provider’s visits. Is that meant?">
      <Checkbox
        label="Yes, book both"
        {...form.getInputProps('allowOverlap', { type: 'checkbox' })}
      />
    </Alert>
  );
}
