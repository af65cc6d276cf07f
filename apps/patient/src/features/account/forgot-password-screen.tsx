import { PasswordResetRequestSchema, PasswordResetSchema } from '@portal/domain';
import { useState } from 'react';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ScreenHeader } from '../../layout/screen-header';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { useServices } from '../../session/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Screen, ScrollContent } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { AuthErrorNotice } from '../auth/auth-error-notice';
import { EmailField, NewPasswordField } from '../auth/credential-fields';
import { EmailCodeField } from './email-code-field';
import { ResendCodeButton } from './send-code-button';

function RequestForm({ onRequested }: { onRequested: (email: string) => void }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const form = useSchemaForm(PasswordResetRequestSchema, { email: '' });
  const { submit, error, isSubmitting } = useSubmit(form, async (request) => {
    await auth.requestPasswordReset(request);
    onRequested(request.email);
  });
  return (
    <>
      <Text>{t('account.reset.intro')}</Text>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <AuthErrorNotice error={error} />
      <Button label={t('account.code.send')} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}

function ResetForm({ email, onReset }: { email: string; onReset: () => void }) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const form = useSchemaForm(PasswordResetSchema, { email, code: '', newPassword: '' });
  const { submit, error, isSubmitting } = useSubmit(
    form,
    (reset) => auth.resetPassword(reset).then(onReset),
    { invalid_email_code: 'code' },
  );
  return (
    <>
      <Notice tone="primary" message={t('account.reset.sent', { email })} isAnnounced />
      <EmailCodeField
        control={form.control}
        name="code"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submit} />
      <AuthErrorNotice error={error} />
      <Button label={t('account.savePassword')} isBusy={isSubmitting} onPress={submit} />
      <ResendCodeButton sendCode={() => auth.requestPasswordReset({ email })} />
    </>
  );
}

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const [email, setEmail] = useState<string>();
  const [isReset, setIsReset] = useState(false);
  const openSignIn = () => navigation.popTo('SignIn');

  return (
    <Screen header={<ScreenHeader title={t('account.reset.title')} onBack={openSignIn} />}>
      {isReset ? (
        <ScrollContent>
          <Notice tone="success" message={t('account.reset.done')} isAnnounced />
          <Button label={t('auth.signIn')} onPress={openSignIn} />
        </ScrollContent>
      ) : (
        <ScrollContent>
          {email === undefined ? (
            <RequestForm onRequested={setEmail} />
          ) : (
            <ResetForm email={email} onReset={() => setIsReset(true)} />
          )}
          <Card>
            <Heading>{t('account.reset.noCodeTitle')}</Heading>
            <Text color="muted">{t('account.reset.noCode')}</Text>
            <Button
              variant="secondary"
              label={t('auth.createAccount')}
              onPress={() => navigation.navigate('CreateAccount')}
            />
          </Card>
        </ScrollContent>
      )}
    </Screen>
  );
}
