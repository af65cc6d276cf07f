import { type Appointment, getFullName, MAX_AGENDA_LENGTH, type Patient } from '@portal/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../layout/query-fallback';
import { selectedPatientIdAtom } from '../../session/selected-patient';
import { PressableCard } from '../../ui/card';
import { IconText } from '../../ui/icon-text';
import { Column } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { AppointmentHeading } from '../appointments/appointment-heading';
import { VisitLocation } from '../appointments/visit-location';
import { useFamily } from './queries';

function AgendaRow({ visit, patient }: { visit: Appointment; patient: Patient }) {
  const navigation = useNavigation();
  const setSelectedPatientId = useSetAtom(selectedPatientIdAtom);

  function openVisit(): void {
    // The reset closes the previous patient's screens, which would select that patient again.
    const routes = [
      { name: 'Home' },
      { name: 'PatientSwitcher' },
      { name: 'Appointment', params: { appointmentId: visit.id } },
    ];
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    setSelectedPatientId(patient.id);
  }

  return (
    <PressableCard onPress={openVisit}>
      <Text variant="label" color="primary">
        {getFullName(patient)}
      </Text>
      <AppointmentHeading appointment={visit} />
      <IconText icon={Stethoscope}>{visit.provider.name}</IconText>
      <VisitLocation appointment={visit} />
    </PressableCard>
  );
}

export function FamilyAgenda({ patients }: { patients: Patient[] }) {
  const { t } = useTranslation();
  const query = useFamily();
  const visits = query.data?.visits;

  return (
    <Column style={styles.agenda}>
      <Heading>{t('family.agenda.title')}</Heading>
      {!visits && query.isPaused && <Text color="muted">{t('family.agenda.needsNetwork')}</Text>}
      {!visits && !query.isPaused && <QueryFallback query={query} />}
      {visits?.length === 0 && <Text color="muted">{t('family.agenda.empty')}</Text>}
      {visits?.map((visit) => {
        const patient = patients.find(({ id }) => id === visit.patientId);
        return patient && <AgendaRow key={visit.id} visit={visit} patient={patient} />;
      })}
      {visits && visits.length >= MAX_AGENDA_LENGTH && (
        <Text color="muted">{t('family.agenda.limited')}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ agenda: { marginTop: spacing.md } });
