import { assertSuccess } from '@portal/api-client';
import type { AccountProfile, EmailChange } from '@portal/domain';
import { useState } from 'react';
import { AccountScreen } from '../../layout/account-screen';
import { QueryContent } from '../../layout/query-content';
import { useTranslation } from '../../locales/language-context';
import { useAccount } from '../../session/account-context';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { SplitRow } from '../../ui/stack';
import { Text } from '../../ui/text';
import { ChangeEmailForm } from './change-email-form';
import { EmailCodeForm } from './email-code-form';
import { PROFILE_QUERY_KEY, useAccountProfile } from './queries';
import { SendCodeButton } from './send-code-button';

type Step =
  | { name: 'overview' | 'change' | 'confirmed' }
  | { name: 'code'; email: string; sendCode: () => Promise<unknown> };

function EmailSteps({ profile }: { profile: AccountProfile }) {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();
  const [step, setStep] = useState<Step>({ name: 'overview' });

  async function requestCode(email: string, sendCode: () => Promise<unknown>): Promise<void> {
    await sendCode();
    setStep({ name: 'code', email, sendCode });
  }
  const requestVerification = () =>
    requestCode(profile.email, () => assertSuccess(api.POST('/account/email/send-code')));
  const requestChange = (body: EmailChange) =>
    requestCode(body.newEmail, () =>
      assertSuccess(api.POST('/account/new-email/send-code', { body })),
    );

  async function confirmEmail(email: string, code: string): Promise<void> {
    await assertSuccess(api.POST('/account/email/confirm', { body: { email, code } }));
    queryClient.setQueryData<AccountProfile>(PROFILE_QUERY_KEY, { email, isEmailVerified: true });
    setStep({ name: 'confirmed' });
  }

  if (step.name === 'confirmed') {
    return <Notice tone="success" message={t('account.email.confirmed')} isAnnounced />;
  }
  if (step.name === 'overview') {
    return (
      <>
        {!profile.isEmailVerified && (
          <>
            <Notice
              tone="primary"
              title={t('account.email.prompt')}
              message={t('account.email.reason')}
            />
            <SendCodeButton sendCode={requestVerification} />
          </>
        )}
        <Button
          variant="secondary"
          label={t('account.email.change')}
          onPress={() => setStep({ name: 'change' })}
        />
      </>
    );
  }
  return (
    <>
      {step.name === 'code' ? (
        <EmailCodeForm
          message={t('account.code.sent', { email: step.email })}
          submitLabel={t('account.email.confirm')}
          submitCode={(code) => confirmEmail(step.email, code)}
          sendCode={step.sendCode}
        />
      ) : (
        <ChangeEmailForm onValid={requestChange} />
      )}
      <Button
        variant="plain"
        label={t('account.cancel')}
        onPress={() => setStep({ name: 'overview' })}
      />
    </>
  );
}

export function EmailScreen() {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('account.email.title')}>
      <QueryContent query={useAccountProfile()}>
        {(profile) => (
          <>
            <Card>
              <SplitRow>
                <Text variant="label">{profile.email}</Text>
                {profile.isEmailVerified ? (
                  <Badge tone="success" label={t('account.email.verified')} />
                ) : (
                  <Badge tone="warning" label={t('account.email.unverified')} />
                )}
              </SplitRow>
            </Card>
            <EmailSteps profile={profile} />
          </>
        )}
      </QueryContent>
    </AccountScreen>
  );
}
