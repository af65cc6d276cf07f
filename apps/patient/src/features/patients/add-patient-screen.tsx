import { AddPatientSchema } from '@portal/domain';
import { useEffect } from 'react';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { ErrorNotice } from '../../layout/error-notice';
import { ScreenHeader } from '../../layout/screen-header';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';
import { InviteCodeField } from './invite-code-field';
import { useInviteLink } from './invite-link';
import { useSwitchPatient } from './patient-switching';
import { useAddPatient } from './queries';

export function AddPatientScreen() {
  const { t } = useTranslation();
  const addPatient = useAddPatient();
  const switchPatient = useSwitchPatient();
  const inviteLink = useInviteLink();
  const form = useSchemaForm(AddPatientSchema, { inviteCode: '' });
  const { submit, error, isSubmitting } = useSubmit(
    form,
    async (values) => switchPatient((await addPatient.mutateAsync(values)).id),
    { invalid_invite_code: 'inviteCode', patient_already_linked: 'inviteCode' },
  );
  useEffect(() => {
    if (!inviteLink) return;
    form.setValue('inviteCode', inviteLink.code);
    inviteLink.markHandled();
  }, [form, inviteLink]);

  return (
    <Screen header={<ScreenHeader title={t('patients.add')} />}>
      <ScrollContent>
        <Text color="muted">{t('patients.addIntro')}</Text>
        <InviteCodeField control={form.control} name="inviteCode" onSubmitEditing={submit} />
        <ErrorNotice error={error} />
        <Button label={t('patients.add')} isBusy={isSubmitting} onPress={submit} />
      </ScrollContent>
    </Screen>
  );
}
