import { ReauthenticationSchema } from '@portal/domain';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ErrorNotice } from '../../layout/error-notice';
import { Button } from '../../ui/button';
import { CurrentPasswordField } from './fields';

interface ConfirmPasswordFormProps {
  confirmLabel: string;
  onConfirm: (currentPassword: string) => Promise<void>;
}

/** Guards a destructive action. Only the button submits, never the keyboard's Done key. */
export function ConfirmPasswordForm({ confirmLabel, onConfirm }: ConfirmPasswordFormProps) {
  const form = useSchemaForm(ReauthenticationSchema, { currentPassword: '' });
  const { submit, error, isSubmitting } = useSubmit(
    form,
    ({ currentPassword }) => onConfirm(currentPassword),
    { wrong_password: 'currentPassword' },
  );
  return (
    <>
      <CurrentPasswordField control={form.control} name="currentPassword" />
      <ErrorNotice error={error} />
      <Button variant="danger" label={confirmLabel} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}
