import { ReauthenticationSchema } from '@portal/domain';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ErrorNotice } from '../../layout/error-notice';
import { Button } from '../../ui/button';
import { CurrentPasswordField } from '../auth/credential-fields';

interface ConfirmPasswordFormProps {
  confirmLabel: string;
  /** Only the button confirms a destructive action, never the keyboard's Done key. */
  isDestructive?: boolean;
  onConfirm: (currentPassword: string) => Promise<unknown>;
}

export function ConfirmPasswordForm(props: ConfirmPasswordFormProps) {
  const { confirmLabel, isDestructive, onConfirm } = props;
  const form = useSchemaForm(ReauthenticationSchema, { currentPassword: '' });
  const { submit, error, isSubmitting } = useSubmit(
    form,
    ({ currentPassword }) => onConfirm(currentPassword),
    { wrong_password: 'currentPassword' },
  );
  return (
    <>
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        onSubmitEditing={isDestructive ? undefined : submit}
      />
      <ErrorNotice error={error} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isBusy={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
