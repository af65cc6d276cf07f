import { useState } from 'react';
import * as v from 'valibot';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { Button, type ButtonProps } from '../../ui/button';
import { Notice } from '../../ui/notice';

interface SendCodeButtonProps extends Partial<Pick<ButtonProps, 'label' | 'variant'>> {
  sendCode: () => Promise<unknown>;
}

export function SendCodeButton({ sendCode, ...buttonProps }: SendCodeButtonProps) {
  const { t } = useTranslation();
  // Signed-out screens have no query client, which `useMutation` would need.
  const form = useSchemaForm(v.object({}), {});
  const { submit, error, isSubmitting } = useSubmit(form, () => sendCode());
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('account.code.send')}
        {...buttonProps}
        isBusy={isSubmitting}
        onPress={submit}
      />
    </>
  );
}

export function ResendCodeButton({ sendCode }: Pick<SendCodeButtonProps, 'sendCode'>) {
  const { t } = useTranslation();
  const [isResent, setIsResent] = useState(false);

  async function resendCode(): Promise<void> {
    setIsResent(false);
    await sendCode();
    setIsResent(true);
  }

  return (
    <>
      <SendCodeButton variant="plain" label={t('account.code.resend')} sendCode={resendCode} />
      {isResent && <Notice tone="primary" message={t('account.code.resent')} isAnnounced />}
    </>
  );
}
