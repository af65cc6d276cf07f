import { Text } from '@mantine/core';
import * as v from 'valibot';
import type { WriteOptions } from '../session/use-action';
import { closeDialog, openDialog } from '../ui/dialogs';
import { Form } from './form';
import { useSchemaForm } from './use-schema-form';

interface ConfirmationProps extends Pick<
  WriteOptions<unknown, unknown>,
  'submit' | 'invalidates' | 'successMessage'
> {
  message: string;
  confirmLabel: string;
}

function Confirmation({ message, confirmLabel, ...writeOptions }: ConfirmationProps) {
  const form = useSchemaForm({
    schema: v.object({}),
    initialValues: {},
    onSuccess: closeDialog,
    ...writeOptions,
  });
  return (
    <Form form={form} submitLabel={confirmLabel} isDestructive onCancel={closeDialog}>
      <Text>{message}</Text>
    </Form>
  );
}

/** Asks before a destructive action. The dialog stays open to show a refusal. */
export function openConfirmDialog(title: string, props: ConfirmationProps): void {
  openDialog(title, <Confirmation {...props} />);
}
