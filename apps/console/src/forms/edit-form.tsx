import { Alert } from '@mantine/core';
import { hasProblemCode } from '@portal/api-client';
import type { ComponentProps } from 'react';
import { closeDialog } from '../ui/dialogs';
import { Form } from './form';

type EditFormProps = Pick<ComponentProps<typeof Form>, 'form' | 'submitLabel' | 'children'>;

/** A dialog's form for one version of a record. It explains how to recover from a conflict. */
export function EditForm(props: EditFormProps) {
  const conflictAlert = hasProblemCode(props.form.mutation.error, 'version_conflict') ? (
    <Alert color="red">
      A colleague or the patient changed this while you were editing, so your change was not saved.
      Open the form again to start from theirs.
    </Alert>
  ) : undefined;
  return <Form {...props} refusal={conflictAlert} onCancel={closeDialog} />;
}
