import { TwoStepCodeFormSchema } from '@portal/domain';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { FormTextField } from '../../forms/form-text-field';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ScreenHeader } from '../../layout/screen-header';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AuthErrorNotice } from '../auth/auth-error-notice';
import { AUTHENTICATOR_CODE_INPUT, RECOVERY_CODE_INPUT } from './code-inputs';

interface SignInCodeStepProps {
  submitCode: (code: string) => Promise<void>;
  onBack: () => void;
}

/** Part of the Sign in screen, not a route, because a route's params must not hold the password. */
export function SignInCodeStep({ submitCode, onBack }: SignInCodeStepProps) {
  const { t } = useTranslation();
  const [isRecovery, setIsRecovery] = useState(false);
  const form = useSchemaForm(TwoStepCodeFormSchema, { code: '' });
  const { submit, error, isSubmitting } = useSubmit(form, ({ code }) => submitCode(code), {
    invalid_two_step_code: 'code',
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  function toggleCodeType(): void {
    form.reset();
    setIsRecovery(!isRecovery);
  }

  return (
    <Screen header={<ScreenHeader title={t('twoStep.signInTitle')} onBack={onBack} />}>
      <ScrollContent>
        <Text>{t(isRecovery ? 'twoStep.recoveryHint' : 'twoStep.signInHint')}</Text>
        <FormTextField
          // Remounting focuses the field again, with the other keyboard.
          key={String(isRecovery)}
          {...(isRecovery ? RECOVERY_CODE_INPUT : AUTHENTICATOR_CODE_INPUT)}
          control={form.control}
          name="code"
          label={t(isRecovery ? 'twoStep.recoveryCode' : 'twoStep.code')}
          autoFocus
          onSubmitEditing={submit}
        />
        <AuthErrorNotice error={error} />
        <Button label={t('auth.signIn')} isBusy={isSubmitting} onPress={submit} />
        <Button
          variant="plain"
          label={t(isRecovery ? 'twoStep.useAuthenticator' : 'twoStep.useRecoveryCode')}
          onPress={toggleCodeType}
        />
      </ScrollContent>
    </Screen>
  );
}
