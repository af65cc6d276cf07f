import {
  type Appointment,
  evaluateAction,
  MINUTE_MS,
  type RescheduleRequest,
} from '@portal/domain';
import { CallOfficeButton } from '../../../layout/call-office-button';
import { EmergencyLine } from '../../../layout/emergency-line';
import { QueryFallback } from '../../../layout/query-fallback';
import { useTranslation } from '../../../locales/language-context';
import { useDateFormatter } from '../../../locales/use-date-formatter';
import type { ScreenProps } from '../../../navigation/screen-params';
import { useAccount } from '../../../session/account-context';
import { useNow } from '../../../session/use-now';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { Text } from '../../../ui/text';
import { useSelectedPatient } from '../../patients/selected-patient-context';
import { usePracticeProviders } from '../../providers/queries';
import { AppointmentFrame } from '../appointment-frame';
import { AppointmentSummary } from '../appointment-summary';
import { useAppointmentMutation } from '../mutations';
import { StageNotice } from '../stage-notice';
import { RequestDraftSchema } from './form-values';
import { RequestForm } from './request-form';

function RescheduleForm({ appointment, startsAt }: { appointment: Appointment; startsAt: string }) {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const { firstName } = useSelectedPatient();
  const { formatDayAndTime } = useDateFormatter();
  const { id, patientId, practiceId, providerId, reason, visitType, practice } = appointment;
  const providersQuery = usePracticeProviders([practiceId]);
  const rescheduling = useAppointmentMutation((api, body: RescheduleRequest) =>
    api.POST('/appointments/{id}/reschedule', { params: { path: { id } }, body }),
  );
  const draftKey = { name: `reschedule:${id}`, patientId, practiceId };
  const currentValues = { providerId, reason, visitType, preferredWindows: [] };

  if (!providersQuery.data) return <QueryFallback query={providersQuery} />;
  return (
    <>
      <Notice
        tone="primary"
        title={t('appointmentForm.currentTime', {
          time: formatDayAndTime(startsAt, practice.timeZone),
        })}
        message={t('appointmentForm.currentTimeStands', { name: firstName })}
      />
      <RequestForm
        providers={providersQuery.data}
        initialValues={drafts.find(draftKey, RequestDraftSchema) ?? currentValues}
        draftKey={draftKey}
        sendRequest={rescheduling.mutateAsync}
      />
    </>
  );
}

export function RescheduleScreen({ navigation, route }: ScreenProps<'Reschedule'>) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const { appointmentId } = route.params;

  function renderContent(appointment: Appointment) {
    const { status, startsAt, practice } = appointment;
    if (startsAt && evaluateAction('reschedule', appointment, now).allowed) {
      return <RescheduleForm appointment={appointment} startsAt={startsAt} />;
    }
    return (
      <>
        <AppointmentSummary appointment={appointment} />
        <StageNotice appointment={appointment} />
        {status !== 'reschedule_requested' && <Text>{t('appointmentForm.cannotReschedule')}</Text>}
        <Button
          label={t('appointmentForm.viewAppointment')}
          onPress={() => navigation.popTo('Appointment', { appointmentId })}
        />
        <CallOfficeButton practice={practice} />
      </>
    );
  }

  return (
    <AppointmentFrame
      appointmentId={appointmentId}
      title={t('appointmentDetail.reschedule')}
      footer={<EmergencyLine />}
    >
      {renderContent}
    </AppointmentFrame>
  );
}
