import { assertSuccess } from '@portal/api-client';
import { AccountScreen } from '../../layout/account-screen';
import { useTranslation } from '../../locales/language-context';
import { useAccount } from '../../session/account-context';
import { useServices } from '../../session/services-context';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { ConfirmPasswordForm } from './confirm-password-form';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { sessionManager } = useServices();

  async function deleteAccount(currentPassword: string): Promise<void> {
    await assertSuccess(api.POST('/account/delete', { body: { currentPassword } }));
    await sessionManager.signOut();
  }

  return (
    <AccountScreen title={t('account.deletion.title')}>
      <ScrollContent>
        <Notice
          tone="urgent"
          title={t('account.deletion.warning')}
          message={t('account.deletion.effect')}
        />
        <Card>
          <Heading>{t('account.deletion.keptTitle')}</Heading>
          <Text>{t('account.deletion.kept')}</Text>
        </Card>
        <ConfirmPasswordForm
          isDestructive
          confirmLabel={t('account.deletion.confirm')}
          onConfirm={deleteAccount}
        />
      </ScrollContent>
    </AccountScreen>
  );
}
