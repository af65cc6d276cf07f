import { hasProblemCode, INACTIVITY_TIMEOUT_MINUTES } from '@portal/api-client';
import { type SignIn, SignInSchema } from '@portal/domain';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { useServices } from '../../session/services-context';
import { sessionStateAtom } from '../../session/session-manager';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SignInCodeStep } from '../two-step/sign-in-code-step';
import { AuthErrorNotice } from './auth-error-notice';
import { CurrentPasswordField, EmailField } from './credential-fields';
import { WelcomeHeading } from './welcome-heading';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { auth, sessionManager } = useServices();
  const { status } = useAtomValue(sessionStateAtom);
  const [credentialsAwaitingCode, setCredentialsAwaitingCode] = useState<SignIn>();
  const form = useSchemaForm(SignInSchema, { email: '', password: '' });
  const { submit, error, isSubmitting } = useSubmit(form, signIn);

  async function signIn(credentials: SignIn): Promise<void> {
    try {
      await sessionManager.startSession(await auth.signIn(credentials));
    } catch (failure) {
      if (!hasProblemCode(failure, 'code_required')) throw failure;
      setCredentialsAwaitingCode(credentials);
      form.resetField('password');
    }
  }

  if (credentialsAwaitingCode) {
    return (
      <SignInCodeStep
        submitCode={(code) => signIn({ ...credentialsAwaitingCode, code })}
        onBack={() => setCredentialsAwaitingCode(undefined)}
      />
    );
  }
  return (
    <Screen>
      <ScrollContent>
        <WelcomeHeading />
        <Notice
          tone="urgent"
          title={t('auth.emergencyTitle')}
          message={t('auth.emergencyMessage')}
        />
        {status === 'timedOut' && (
          <Notice
            tone="primary"
            message={t('auth.sessionTimedOut', { minutes: INACTIVITY_TIMEOUT_MINUTES })}
            isAnnounced
          />
        )}
        {status === 'expired' && (
          <Notice tone="primary" message={t('auth.sessionExpired')} isAnnounced />
        )}
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <CurrentPasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          onSubmitEditing={submit}
        />
        <AuthErrorNotice error={error} />
        <Button label={t('auth.signIn')} isBusy={isSubmitting} onPress={submit} />
        <Button
          variant="plain"
          label={t('account.reset.title')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
        <Card>
          <Text color="muted">{t('auth.newHere')}</Text>
          <Button
            variant="secondary"
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('CreateAccount')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
