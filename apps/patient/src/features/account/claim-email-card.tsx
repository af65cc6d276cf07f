import type { SignUp } from '@portal/domain';
import { useState } from 'react';
import { useTranslation } from '../../locales/language-context';
import { useServices } from '../../session/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Heading, Text } from '../../ui/text';
import { EmailCodeForm } from './email-code-form';
import { SendCodeButton } from './send-code-button';

interface ClaimEmailCardProps {
  getValues: () => SignUp;
  signUp: (values: SignUp) => Promise<void>;
}

/** Continues a sign-up that was refused because another account has its address. */
export function ClaimEmailCard({ getValues, signUp }: ClaimEmailCardProps) {
  const { t, language } = useTranslation();
  const { auth } = useServices();
  const [values, setValues] = useState<SignUp>();
  const closeDialog = () => setValues(undefined);

  async function sendCode(): Promise<void> {
    const { email, password, inviteCode } = getValues();
    await auth.requestSignUpCode({ email, inviteCode, language });
    setValues({ email, password, inviteCode });
  }

  return (
    <Card>
      <Heading>{t('account.claim.title')}</Heading>
      <Text color="muted">{t('account.claim.intro')}</Text>
      <SendCodeButton variant="secondary" sendCode={sendCode} />
      {values && (
        <Dialog title={t('account.email.prompt')} onDismiss={closeDialog}>
          <EmailCodeForm
            message={t('account.claim.sent', { email: values.email })}
            submitLabel={t('account.claim.submit')}
            submitCode={(emailCode) => signUp({ ...values, emailCode })}
            sendCode={sendCode}
          />
          <Button variant="plain" label={t('account.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </Card>
  );
}
