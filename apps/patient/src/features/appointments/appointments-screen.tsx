import Calendar from 'lucide-react-native/icons/calendar';
import { PagedList } from '../../layout/paged-list';
import { PatientScreen } from '../../layout/patient-screen';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/content-states';
import { SegmentedControl } from '../../ui/segmented-control';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { AppointmentRow } from './appointment-row';
import { useAppointments } from './queries';
import { RequestSentNotice } from './request-sent-notice';

const PERIODS = ['upcoming', 'past'] as const;

export function AppointmentsScreen({ navigation, route }: ScreenProps<'Appointments'>) {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  const period = route.params?.period === 'past' ? 'past' : 'upcoming';
  const sentId = route.params?.sentId;
  const query = useAppointments(patient.id, period);
  const isEmpty = query.data?.pages[0]?.items.length === 0;

  const requestButton = (
    <Button
      label={t('appointments.request')}
      onPress={() => navigation.navigate('RequestAppointment')}
    />
  );
  const periodControl = (
    <SegmentedControl
      values={PERIODS}
      selectedValue={period}
      getLabel={(value) => t(`appointments.period.${value}`)}
      onSelect={(value) => navigation.replaceParams({ period: value })}
    />
  );
  const emptyState = (
    <EmptyState
      icon={Calendar}
      title={t('appointments.emptyTitle')}
      message={t(`appointments.empty.${period}`, { name: patient.firstName })}
    >
      {requestButton}
    </EmptyState>
  );

  return (
    <PatientScreen
      title={t('appointments.title')}
      toolbar={periodControl}
      footer={!isEmpty && requestButton}
    >
      <PagedList
        // A new key resets the scroll position.
        key={sentId ?? period}
        query={query}
        header={sentId ? <RequestSentNotice appointmentId={sentId} /> : undefined}
        renderItem={(appointment) => <AppointmentRow appointment={appointment} />}
        emptyState={emptyState}
      />
    </PatientScreen>
  );
}
