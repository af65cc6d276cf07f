import { assertSuccess } from '@portal/api-client';
import { PasswordChangeSchema } from '@portal/domain';
import { useState } from 'react';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { AccountScreen } from '../../layout/account-screen';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { useAccount } from '../../session/account-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CurrentPasswordField, NewPasswordField } from '../auth/credential-fields';

function PasswordForm({ onChanged }: { onChanged: () => void }) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const form = useSchemaForm(PasswordChangeSchema, { currentPassword: '', newPassword: '' });
  const { submit, error, isSubmitting } = useSubmit(
    form,
    (body) => assertSuccess(api.POST('/account/password', { body })).then(onChanged),
    { wrong_password: 'currentPassword', password_unchanged: 'newPassword' },
  );
  return (
    <>
      <CurrentPasswordField
        control={form.control}
        name="currentPassword"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submit} />
      <Text color="muted">{t('account.password.effect')}</Text>
      <ErrorNotice error={error} />
      <Button label={t('account.savePassword')} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const [isChanged, setIsChanged] = useState(false);
  return (
    <AccountScreen title={t('account.password.title')}>
      <ScrollContent>
        {isChanged ? (
          <Notice tone="success" message={t('account.password.changed')} isAnnounced />
        ) : (
          <PasswordForm onChanged={() => setIsChanged(true)} />
        )}
      </ScrollContent>
    </AccountScreen>
  );
}
