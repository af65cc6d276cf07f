import { type SignUp, SignUpSchema } from '@portal/domain';
import { useEffect } from 'react';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ScreenHeader } from '../../layout/screen-header';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { useServices } from '../../session/services-context';
import { Button } from '../../ui/button';
import { Screen, ScrollContent } from '../../ui/screen';
import { ClaimEmailCard } from '../account/claim-email-card';
import { LanguageSwitch } from '../languages/language-switch';
import { InviteCodeField } from '../patients/invite-code-field';
import { useInviteLink } from '../patients/invite-link';
import { AuthErrorNotice } from './auth-error-notice';
import { EmailField, NewPasswordField } from './credential-fields';

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>) {
  const { t } = useTranslation();
  const { auth, sessionManager } = useServices();
  const inviteLink = useInviteLink();
  const form = useSchemaForm(SignUpSchema, { email: '', password: '', inviteCode: '' });

  async function signUp(values: SignUp): Promise<void> {
    const session = await auth.signUp(values);
    inviteLink?.markHandled();
    await sessionManager.startSession(session);
  }
  const { submit, error, isSubmitting } = useSubmit(form, signUp, {
    email_taken: 'email',
    invalid_invite_code: 'inviteCode',
  });
  const isEmailTaken = form.formState.errors.email?.type === 'email_taken';
  // The link stays unhandled until sign-up, so that signing in instead leads to Add patient.
  useEffect(() => {
    if (inviteLink) form.setValue('inviteCode', inviteLink.code);
  }, [form, inviteLink]);
  // A deep link opens this screen with no Sign in screen under it.
  const openSignIn = () => navigation.popTo('SignIn');

  return (
    <Screen header={<ScreenHeader title={t('auth.createAccount')} onBack={openSignIn} />}>
      <ScrollContent>
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('inviteCode')}
        />
        <InviteCodeField control={form.control} name="inviteCode" onSubmitEditing={submit} />
        <AuthErrorNotice error={error} />
        <Button label={t('auth.createAccount')} isBusy={isSubmitting} onPress={submit} />
        <Button variant="plain" label={t('auth.haveAccount')} onPress={openSignIn} />
        {isEmailTaken && <ClaimEmailCard getValues={() => form.getValues()} signUp={signUp} />}
        <LanguageSwitch />
      </ScrollContent>
    </Screen>
  );
}
