import type { RecoveryCodes } from '@portal/domain';
import { useState } from 'react';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { ConfirmPasswordForm } from '../account/confirm-password-form';
import { useTwoStepRequests } from './queries';

const LOW_RECOVERY_CODE_COUNT = 2;

interface EnabledOptionsProps {
  recoveryCodeCount: number;
  onCodesReplaced: (codes: RecoveryCodes) => void;
}

export function EnabledOptions({ recoveryCodeCount, onCodesReplaced }: EnabledOptionsProps) {
  const { t } = useTranslation();
  const { disableTwoStep, replaceRecoveryCodes } = useTwoStepRequests();
  const [action, setAction] = useState<'replaceCodes' | 'disable'>();
  const closeDialog = () => setAction(undefined);

  return (
    <>
      <Notice
        tone={recoveryCodeCount > LOW_RECOVERY_CODE_COUNT ? 'success' : 'warning'}
        title={t('twoStep.isOn')}
        message={t('twoStep.codesLeft', { count: recoveryCodeCount })}
        isAnnounced
      />
      <Button
        variant="secondary"
        label={t('twoStep.replaceCodes')}
        onPress={() => setAction('replaceCodes')}
      />
      <Button
        variant="dangerSecondary"
        label={t('twoStep.disable')}
        onPress={() => setAction('disable')}
      />
      <Text color="muted">{t('twoStep.newPhoneHint')}</Text>
      {action && (
        <Dialog title={t(`twoStep.${action}`)} onDismiss={closeDialog}>
          <Text>{t(`twoStep.${action}Effect`)}</Text>
          <ConfirmPasswordForm
            confirmLabel={t(`twoStep.${action}Confirm`)}
            isDestructive={action === 'disable'}
            onConfirm={(currentPassword) =>
              action === 'disable'
                ? disableTwoStep({ currentPassword })
                : replaceRecoveryCodes({ currentPassword }).then(onCodesReplaced)
            }
          />
          <Button variant="plain" label={t('twoStep.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
