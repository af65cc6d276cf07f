import { type Appointment, getFullName, MAX_AGENDA_LENGTH, type Patient } from '@portal/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../layout/query-fallback';
import { useTranslation } from '../../locales/language-context';
import { selectedPatientIdAtom } from '../../session/selected-patient';
import { PressableCard } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { IconText } from '../../ui/icon-text';
import { Column } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { CONTENT_COLUMN, spacing } from '../../ui/theme';
import { AppointmentHeading } from '../appointments/appointment-heading';
import { VisitLocation } from '../appointments/visit-location';
import { useFamily } from './queries';

/** The header takes the rest of the first screen. */
const INITIAL_VISIT_COUNT = 2;

const AgendaRow = memo(function AgendaRow({
  visit,
  patient,
}: {
  visit: Appointment;
  patient: Patient;
}) {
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
});

function AgendaHeading() {
  const { t } = useTranslation();
  const query = useFamily();
  const visits = query.data?.visits;
  return (
    <Column style={styles.heading}>
      <Heading>{t('family.agenda.title')}</Heading>
      {!visits && query.isPaused && <Text color="muted">{t('family.agenda.needsNetwork')}</Text>}
      {!visits && !query.isPaused && <QueryFallback query={query} />}
      {visits?.length === 0 && <Text color="muted">{t('family.agenda.empty')}</Text>}
    </Column>
  );
}

interface FamilyAgendaProps {
  patients: Patient[];
  /** Scrolls with the agenda, above it. */
  header: ReactNode;
}

export function FamilyAgenda({ patients, header }: FamilyAgendaProps) {
  const { t } = useTranslation();
  const visits = useFamily().data?.visits ?? [];
  const limitNote = (
    <Text color="muted" style={styles.limitNote}>
      {t('family.agenda.limited')}
    </Text>
  );

  function renderVisit(visit: Appointment) {
    const patient = patients.find(({ id }) => id === visit.patientId);
    return patient && <AgendaRow visit={visit} patient={patient} />;
  }

  return (
    <CardList
      data={visits}
      renderItem={renderVisit}
      header={
        <Column style={styles.header}>
          {header}
          <AgendaHeading />
        </Column>
      }
      ListFooterComponent={visits.length >= MAX_AGENDA_LENGTH ? limitNote : null}
      initialNumToRender={INITIAL_VISIT_COUNT}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  heading: { marginTop: spacing.md },
  limitNote: { ...CONTENT_COLUMN, padding: spacing.lg, paddingTop: 0 },
});
