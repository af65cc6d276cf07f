import { Button, Group, Stack } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { ErrorAlert } from '../layout/error-alert';

interface FormProps {
  form: {
    handleSubmit: ComponentProps<'form'>['onSubmit'];
    mutation: { error: Error | null; isPending: boolean; isSuccess: boolean };
  };
  submitLabel: string;
  isDestructive?: boolean;
  cancelLabel?: string;
  onCancel?: () => void;
  /** Replaces the generic error. Hidden from submission on, when a change may be the form's own. */
  refusal?: ReactNode;
  children: ReactNode;
}

export function Form({
  form,
  submitLabel,
  isDestructive,
  cancelLabel = 'Cancel',
  onCancel,
  refusal,
  children,
}: FormProps) {
  const { error, isPending, isSuccess } = form.mutation;
  return (
    <form noValidate autoComplete="off" onSubmit={form.handleSubmit}>
      <Stack>
        {children}
        {!isPending && !isSuccess && refusal}
        {error && !refusal && <ErrorAlert error={error} />}
        <Group justify="flex-end" gap="xs">
          {onCancel && (
            <Button variant="default" onClick={onCancel}>
              {cancelLabel}
            </Button>
          )}
          <Button type="submit" color={isDestructive ? 'red' : undefined} loading={isPending}>
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
