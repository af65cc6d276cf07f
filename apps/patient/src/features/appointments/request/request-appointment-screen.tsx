import type { Appointment, AppointmentRequest, Provider } from '@portal/domain';
import { EmergencyLine } from '../../../layout/emergency-line';
import { PatientScreen } from '../../../layout/patient-screen';
import { QueryContent } from '../../../layout/query-content';
import { useTranslation } from '../../../locales/language-context';
import type { ScreenProps } from '../../../navigation/screen-params';
import { useAccount } from '../../../session/account-context';
import { useServices } from '../../../session/services-context';
import { LoadingState } from '../../../ui/content-states';
import { useSelectedPatient } from '../../patients/selected-patient-context';
import { usePracticeProviders } from '../../providers/queries';
import { useAppointmentMutation } from '../mutations';
import { useAppointments } from '../queries';
import { RequestDraftSchema, type RequestValues } from './form-values';
import { discardIdempotencyKeys, getIdempotencyKey } from './idempotency-key';
import { RequestForm } from './request-form';

/** Returns the patient's last provider, else the only one. `history` is newest first. */
function findDefaultProviderId(providers: Provider[], history: Appointment[]): string | undefined {
  const providerIds = providers.map(({ id }) => id);
  if (providerIds.length === 1) return providerIds[0];
  return history.find(({ providerId }) => providerIds.includes(providerId))?.providerId;
}

export function RequestAppointmentScreen({ route }: ScreenProps<'RequestAppointment'>) {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const { drafts } = useAccount();
  const { id: patientId, practiceIds } = useSelectedPatient();
  const providersQuery = usePracticeProviders(practiceIds);
  const historyQuery = useAppointments(patientId, 'all');
  const draftKey = { name: 'appointmentRequest', patientId };

  const creation = useAppointmentMutation((api, body: AppointmentRequest) => {
    const header = { 'idempotency-key': getIdempotencyKey(drafts, cryptography, body) };
    return api.POST('/appointments', { params: { header }, body });
  });

  async function sendRequest(body: Omit<AppointmentRequest, 'patientId'>): Promise<Appointment> {
    const appointment = await creation.mutateAsync({ patientId, ...body });
    discardIdempotencyKeys(drafts, patientId);
    return appointment;
  }

  function getInitialValues(providers: Provider[]): RequestValues {
    const draft = drafts.find(draftKey, RequestDraftSchema);
    const history = historyQuery.data?.pages[0]?.items ?? [];
    const providerId =
      route.params?.providerId ??
      draft?.providerId ??
      findDefaultProviderId(providers, history) ??
      '';
    return { reason: '', visitType: 'in_person', preferredWindows: [], ...draft, providerId };
  }

  // The history only supplies a default, so the form also opens when it fails to load.
  const isAwaitingHistory = historyQuery.isLoading && !historyQuery.isFetched;
  return (
    <PatientScreen title={t('appointments.request')} footer={<EmergencyLine />}>
      <QueryContent query={providersQuery}>
        {(providers) =>
          isAwaitingHistory ? (
            <LoadingState spokenLabel={t('common.loading')} />
          ) : (
            <RequestForm
              providers={providers}
              initialValues={getInitialValues(providers)}
              draftKey={draftKey}
              sendRequest={sendRequest}
            />
          )
        }
      </QueryContent>
    </PatientScreen>
  );
}
