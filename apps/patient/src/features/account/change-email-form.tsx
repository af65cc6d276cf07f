import { type EmailChange, EmailChangeSchema } from '@portal/domain';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { CurrentPasswordField, EmailField } from '../auth/credential-fields';

export function ChangeEmailForm({ onValid }: { onValid: (change: EmailChange) => Promise<void> }) {
  const { t } = useTranslation();
  const form = useSchemaForm(EmailChangeSchema, { newEmail: '', currentPassword: '' });
  const { submit, error, isSubmitting } = useSubmit(form, onValid, {
    wrong_password: 'currentPassword',
  });
  return (
    <>
      <EmailField
        control={form.control}
        name="newEmail"
        label={t('account.email.newEmail')}
        hint={t('account.email.changeHint')}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('currentPassword')}
      />
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label={t('account.code.send')} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}
