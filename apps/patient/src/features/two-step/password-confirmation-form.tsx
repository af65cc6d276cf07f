import { type TwoStepPassword, TwoStepPasswordSchema } from '@portal/domain';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { Button, type ButtonProps } from '../../ui/button';
import { Text } from '../../ui/text';
import { PasswordField } from '../auth/credential-fields';

interface PasswordConfirmationFormProps extends Pick<ButtonProps, 'label' | 'variant'> {
  message: string;
  onSubmit: (body: TwoStepPassword) => Promise<unknown>;
}

export function PasswordConfirmationForm({
  message,
  onSubmit,
  ...buttonProps
}: PasswordConfirmationFormProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(TwoStepPasswordSchema, { currentPassword: '' });
  const { submit, error, isSubmitting } = useSubmit(form, onSubmit, {
    wrong_password: 'currentPassword',
  });
  return (
    <>
      <Text>{message}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('twoStep.password')}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button {...buttonProps} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}
