import { type RecoveryCodes, TwoStepCodeFormSchema, type TwoStepSetup } from '@portal/domain';
import { useState } from 'react';
import { FormTextField } from '../../forms/form-text-field';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { ConfirmPasswordForm } from '../account/confirm-password-form';
import { AuthenticatorCard } from './authenticator-card';
import { AUTHENTICATOR_CODE_INPUT } from './code-inputs';
import { useTwoStepRequests } from './queries';

interface EnrollmentProps {
  onEnabled: (codes: RecoveryCodes) => void;
}

function ConfirmationCard({ setupToken, onEnabled }: EnrollmentProps & { setupToken: string }) {
  const { t } = useTranslation();
  const { enableTwoStep } = useTwoStepRequests();
  const form = useSchemaForm(TwoStepCodeFormSchema, { code: '' });
  const { submit, error, isSubmitting } = useSubmit(
    form,
    async ({ code }) => onEnabled(await enableTwoStep({ setupToken, code })),
    { wrong_setup_code: 'code' },
  );
  return (
    <Card>
      <Heading>{t('twoStep.confirmTitle')}</Heading>
      <FormTextField
        {...AUTHENTICATOR_CODE_INPUT}
        control={form.control}
        name="code"
        label={t('twoStep.code')}
        hint={t('twoStep.enableEffect')}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={error} />
      <Button label={t('twoStep.enable')} isBusy={isSubmitting} onPress={submit} />
    </Card>
  );
}

export function Enrollment({ onEnabled }: EnrollmentProps) {
  const { t } = useTranslation();
  const { startSetup } = useTwoStepRequests();
  const [setup, setSetup] = useState<TwoStepSetup>();

  if (setup) {
    return (
      <>
        <AuthenticatorCard setup={setup} />
        <ConfirmationCard setupToken={setup.setupToken} onEnabled={onEnabled} />
        <Button variant="plain" label={t('twoStep.cancel')} onPress={() => setSetup(undefined)} />
      </>
    );
  }
  return (
    <>
      <Notice tone="primary" title={t('twoStep.isOff')} message={t('twoStep.intro')} isAnnounced />
      <Text>{t('twoStep.needApp')}</Text>
      <ConfirmPasswordForm
        confirmLabel={t('twoStep.start')}
        onConfirm={async (currentPassword) => setSetup(await startSetup({ currentPassword }))}
      />
    </>
  );
}
