import { evaluateProviderContact, type Provider } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { CallOfficeButton } from '../../layout/call-office-button';
import { useTranslation } from '../../locales/language-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useThreads } from '../messages/queries';
import { useSelectedPatient } from '../patients/selected-patient-context';

function MessageButton({ practiceId }: { practiceId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: threads, isLoading } = useThreads(useSelectedPatient().id);

  function openThread(): void {
    const threadId = threads?.find((thread) => thread.practiceId === practiceId)?.id;
    // When the threads did not load, Messages shows the cause and offers a retry.
    if (threadId === undefined) navigation.navigate('Messages');
    else navigation.navigate('Thread', { threadId });
  }

  return (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t('providers.message')}
      isBusy={isLoading}
      onPress={openThread}
    />
  );
}

/** The ways in which the selected patient can contact `provider`. */
export function ProviderActions({ provider }: { provider: Provider }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firstName, practiceIds } = useSelectedPatient();
  const verdict = evaluateProviderContact(provider, practiceIds);

  if (verdict.allowed) {
    return (
      <>
        <Button
          icon={CalendarPlus}
          label={t('appointments.request')}
          onPress={() => navigation.navigate('RequestAppointment', { providerId: provider.id })}
        />
        <MessageButton practiceId={provider.practiceId} />
        <CallOfficeButton practice={provider.practice} />
      </>
    );
  }
  if (verdict.reason === 'not_subscribed') {
    return (
      <>
        <Notice tone="muted" message={t('errors.problems.not_subscribed')} />
        <CallOfficeButton variant="primary" practice={provider.practice} />
      </>
    );
  }
  return (
    <>
      <Notice
        tone="primary"
        title={t('errors.problems.practice_not_linked')}
        message={t('providers.inviteCodeHint', { name: firstName })}
      />
      <CallOfficeButton variant="primary" practice={provider.practice} />
      <Button
        variant="plain"
        label={t('providers.enterInviteCode')}
        onPress={() => navigation.navigate('AddPatient')}
      />
    </>
  );
}
